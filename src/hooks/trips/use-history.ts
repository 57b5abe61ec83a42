import {
  useQueries,
  useQuery,
  useQueryClient,
  type QueryFunctionContext,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import type { Page } from '../../lib/contract/common';
import type { HistorySummary } from '../../lib/contract/history';
import type { Session } from '../../lib/contract/session';
import { MINUTE_MS } from '../../lib/domain/time';
import { useServices } from '../use-services';
import { hasSettling, pollWhileSettling, TRIP_LISTS } from './use-trips';
import { useVisit } from '../navigation/use-visit';

/** More than a screenful, and no more, so that a long history opens as fast as a short one. */
const FIRST_PAGE_SIZE = 12;
const PAGE_SIZE = 50;
/** Settled trips seldom change, so a rider who goes in and out of receipts does not refetch years. */
const SETTLED_FOR_MS = MINUTE_MS;

const SUMMARIES = ['trips', 'summary'];

type TripPage = Page<Session>;

export interface History {
  trips: Session[];
  summary: UseQueryResult<HistorySummary>;
  isPending: boolean;
  /** Of the newest trips, and of any others. */
  error: Error | null;
  earlierError: Error | null;
  hasEarlier: boolean;
  loadingEarlier: boolean;
  loadEarlier: () => void;
  refresh: () => Promise<unknown>;
}

/** Whether no trip can lie between a page and the next, which was asked for with `cursor`. */
function reaches(page: TripPage | undefined, cursor: string, next: TripPage | undefined): boolean {
  if (!page) return false;
  if (page.nextCursor === cursor || !next) return true;
  return page.items.some(({ id }) => id === next.items[0]?.id);
}

/** Where pages overlap, the earlier one is the fresher. */
function eachOnce(trips: Session[]): Session[] {
  const seen = new Set<string>();
  return trips.filter(({ id }) => !seen.has(id) && seen.add(id));
}

/** Rows and totals are read apart, so a change that either brings has the other read again. */
function keepingUp<Data>(others: QueryKey, read: () => Promise<Data>) {
  return async ({ client, queryKey }: QueryFunctionContext): Promise<Data> => {
    const [before, now] = [client.getQueryData(queryKey), await read()];
    if (before && JSON.stringify(before) !== JSON.stringify(now)) {
      void client.invalidateQueries({ queryKey: others }, { cancelRefetch: false });
    }
    return now;
  };
}

/** Each page is a query of its own, so that one is kept fresh without fetching all before it. */
export function useHistory(vehicleId: string | undefined): History {
  const { api } = useServices();
  const queries = useQueryClient();
  const fetchAgain = (stale?: true): Promise<void> =>
    queries.refetchQueries(
      { queryKey: ['trips'], type: 'active', stale },
      { cancelRefetch: !stale },
    );
  const { showing } = useVisit({ onReturn: () => void fetchAgain(true) });

  const [loaded, setLoaded] = useState({ vehicleId, cursors: [] as string[] });
  const cursors = loaded.vehicleId === vehicleId ? loaded.cursors : [];
  // Once it has pages after it, the first must still reach them when new trips push its end up.
  const limit = cursors.length > 0 ? PAGE_SIZE : FIRST_PAGE_SIZE;
  const pages = useQueries({
    queries: [undefined, ...cursors].map((cursor) => ({
      queryKey: [...TRIP_LISTS, { vehicleId, cursor }],
      queryFn: keepingUp(SUMMARIES, () => api.sessions({ vehicleId, cursor, limit })),
      enabled: showing,
      staleTime: ({ state }: { state: { data?: TripPage } }) =>
        cursor && !hasSettling(state.data) ? SETTLED_FOR_MS : 0,
      refetchInterval: pollWhileSettling,
    })),
  });
  const summary = useQuery({
    queryKey: [...SUMMARIES, vehicleId],
    queryFn: keepingUp(TRIP_LISTS, () => api.historySummary(vehicleId)),
    enabled: showing,
  });

  const gap = cursors.findIndex(
    (cursor, at) => !reaches(pages[at]?.data, cursor, pages[at + 1]?.data),
  );
  if (gap >= 0) setLoaded({ vehicleId, cursors: cursors.slice(0, gap) });

  const [first, ...earlier] = pages;
  const last = pages.at(-1);
  const nextCursor = last?.data?.nextCursor;
  return {
    trips: eachOnce(pages.flatMap(({ data }) => data?.items ?? [])),
    summary,
    isPending: first?.isPending ?? true,
    error: first?.error ?? null,
    earlierError: earlier.find(({ error }) => error)?.error ?? null,
    hasEarlier: Boolean(nextCursor),
    loadingEarlier: earlier.length > 0 && last?.isPending === true,
    loadEarlier: () => nextCursor && setLoaded({ vehicleId, cursors: [...cursors, nextCursor] }),
    refresh: () => fetchAgain(),
  };
}
