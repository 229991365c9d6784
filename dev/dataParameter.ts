import { toStudyDate } from '../src/domain/dates/studyDate';
import { openRepository } from '../src/repositories/appDataRepository';
import { generateDataSet } from './data';
import { isDataSetName } from './data/dataSets';
import type { PreviewStorage } from './services/previewStorage';

/**
 * Replaces the stored data with the data set that `?data=` names (and `?seed=` varies), then
 * removes the parameter so that a reload keeps later edits.
 */
export async function applyDataParameter(storage: PreviewStorage): Promise<void> {
  const url = new URL(window.parent.location.href);
  const name = url.searchParams.get('data');
  if (!isDataSetName(name)) {
    return;
  }
  const seed = Number(url.searchParams.get('seed') ?? 1);
  await storage.clearStorage();
  const repository = await openRepository(storage);
  await repository.saveData(generateDataSet(name, toStudyDate(Date.now(), 0), seed));

  url.searchParams.delete('data');
  window.parent.history.replaceState(null, '', url);
}
