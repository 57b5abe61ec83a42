import type { Api } from '../api/api';
import type { Queue } from './queue';
import type { ServerClock } from './server-clock';
import type { Snapshot } from './snapshot';
import type { Store } from './state';

/** What activation, delivery and refreshing share. */
export interface CoverContext {
  api: Api;
  clock: ServerClock;
  store: Store;
  queue: Queue;
  snapshot: Snapshot;
}
