import type { AppData } from '../../src/domain/appData';
import type { GeneratorContext } from './dataSets';

export function addGoals(data: AppData, _context: GeneratorContext): AppData {
  return data;
}
