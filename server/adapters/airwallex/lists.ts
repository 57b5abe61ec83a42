import * as z from 'zod/mini';
import type { Dispute, Span } from '../../settlement/processor';
import type { Call } from './client';
import { dispute } from './replies';

const PAGE_SIZE = '100';

type Send = <Reply>(request: Omit<Call<Reply>, 'urgent'>) => Promise<Reply>;
type Filter = Record<string, string>;

export function within(field: 'created_at' | 'updated_at', { from, to }: Span): Filter {
  return {
    [`from_${field}`]: from.toISOString(),
    ...(to && { [`to_${field}`]: to.toISOString() }),
  };
}

export async function* numberedPages<Item>(
  send: Send,
  path: string,
  filter: Filter,
  item: z.ZodMiniType<Item>,
): AsyncGenerator<Item[]> {
  const reply = z.object({ has_more: z.boolean(), items: z._default(z.array(item), []) });
  for (let page = 0; ; page += 1) {
    const query = { ...filter, page_num: String(page), page_size: PAGE_SIZE };
    const found = await send({ path, query, reply });
    yield found.items;
    if (!found.has_more) return;
  }
}

const disputePage = z.object({
  items: z._default(z.array(dispute), []),
  page_after: z.nullish(z.string()),
});

/** Disputes are paged by a bookmark, unlike the other lists. A refund can be disputed too. */
export async function* disputePages(send: Send, filter: Filter): AsyncGenerator<Dispute[]> {
  for (let page: string | null | undefined = '0'; page;) {
    const query: Filter = { ...filter, transaction_type: 'PAYMENT', page, size: PAGE_SIZE };
    const found = await send({ path: '/payment_disputes', query, reply: disputePage });
    yield found.items;
    page = found.page_after;
  }
}

export async function collect<Item>(pages: AsyncIterable<Item[]>): Promise<Item[]> {
  const items: Item[] = [];
  for await (const page of pages) items.push(...page);
  return items;
}
