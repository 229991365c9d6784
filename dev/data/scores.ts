import type { AppData } from '../../src/domain/appData';
import type { GeneratorContext } from './dataSets';

export function addScores(data: AppData, _context: GeneratorContext): AppData {
  return data;
}
