import type { Api } from '../api/api';
import type { Queue } from './queue';
import type { Snapshot } from './snapshot';
import type { Store } from './state';

/** What activation, delivery and refreshing share. */
export interface Parts {
  api: Api;
  store: Store;
  queue: Queue;
  snapshot: Snapshot;
}
