import type { StoredStop } from '../../places/stops/stop';

export interface StopTables {
  stopSources: { id: string; name: string; credit: string | null; importedAt: Date };
  stops: StoredStop;
}
