import { join } from 'node:path';
import { openLedger, type Ledger } from '../ledger';
import {
  ApiError,
  type Answer,
  type Consent,
  type Customer,
  type Dispute,
  type Intent,
  type Method,
  type Refund,
} from './objects';

interface Kinds {
  customer: Customer;
  method: Method;
  consent: Consent;
  intent: Intent;
  refund: Refund;
  dispute: Dispute;
  /** The first answer to each request id. */
  request: Answer & { id: string };
}
type Kind = keyof Kinds;
type Entry = { [K in Kind]: [kind: K, object: Kinds[K]] }[Kind];

/** The field that each kind can be listed by. */
function listKey([kind, object]: Entry): string | undefined {
  if (kind === 'customer') return object.merchant_customer_id;
  if (kind === 'intent') return object.merchant_order_id;
  return kind === 'refund' || kind === 'dispute' ? object.payment_intent_id : undefined;
}

/** One merchant's objects. They change in memory at once, and `commit` appends them to the disk. */
export class Account {
  readonly #entries = new Map<string, Entry>();
  readonly #lists = new Map<string, Set<string>>();
  #ledger: Ledger<Entry[]> | undefined;
  #unwritten: Entry[] = [];
  #written = Promise.resolve();

  async open(directory: string): Promise<void> {
    this.#ledger = await openLedger(join(directory, 'books.jsonl'));
    for (const entry of this.#ledger.entries.splice(0).flat()) this.#index(entry);
  }

  #index(entry: Entry): void {
    const [kind, { id }] = entry;
    this.#entries.set(`${kind} ${id}`, entry);
    const key = listKey(entry);
    if (key === undefined) return;
    for (const list of [kind, `${kind} ${key}`]) {
      this.#lists.set(list, (this.#lists.get(list) ?? new Set<string>()).add(id));
    }
  }

  put<K extends Kind>(kind: K, object: Kinds[K]): Kinds[K] {
    const entry = [kind, object] as Entry;
    this.#index(entry);
    this.#unwritten.push(entry);
    return object;
  }

  find<K extends Kind>(kind: K, id: string): Kinds[K] | undefined {
    return this.#entries.get(`${kind} ${id}`)?.[1] as Kinds[K] | undefined;
  }

  get<K extends Kind>(kind: K, id: string): Kinds[K] {
    const object = this.find(kind, id);
    if (!object) throw new ApiError(400, 'resource_not_found');
    return object;
  }

  /** With no key, all of that kind. */
  list<K extends Kind>(kind: K, key?: string): Kinds[K][] {
    const ids = this.#lists.get(key === undefined ? kind : `${kind} ${key}`) ?? [];
    return [...ids].map((id) => this.get(kind, id));
  }

  /** Oldest first. */
  everything(): Iterable<Entry> {
    return this.#entries.values();
  }

  /** Resolves once all that has been put is on disk. Calls that overlap share one write. */
  commit(): Promise<void> {
    return (this.#written = this.#written.then(async () => {
      if (this.#unwritten.length > 0) await this.#ledger?.append(this.#unwritten.splice(0));
    }));
  }
}
