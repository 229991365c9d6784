import { useMemo } from 'react';
import { useAppData } from '../context/StoreContext';
import { toEntityLists } from '../domain/backup/backup';
import { countEntities, type EntityCounts } from '../domain/backup/entityCounts';

export function useEntityCounts(): EntityCounts {
  const appData = useAppData(data => data);
  return useMemo(() => countEntities(toEntityLists(appData)), [appData]);
}
