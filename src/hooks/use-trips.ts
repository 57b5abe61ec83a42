import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Page } from '../lib/contract/common';
import type { Session } from '../lib/contract/session';
import { heldSession } from '../lib/cover/trips';
import { tripStatus, tripsVersion, type TripStatus } from '../lib/display/status';
import { SECOND_MS } from '../lib/domain/time';
import { useCoverState } from './use-cover';
import { useRiderQueries } from './use-rider-queries';
import { useServices } from './use-services';
import { useIsShowing, useOnReturn } from './use-view';

const PAGE_SIZE = 50;
const RECENT_TRIPS = 5;
/** Loaded pages are fetched again one by one, so a longer list is refreshed only on request. */
const MAX_PAGES_REFRESHED = 3;
/** A charge settles within seconds. One that has not is asked about less and less often. */
const FIRST_POLL_MS = SECOND_MS;
const LONGEST_POLL_MS = 4 * SECOND_MS;

type Pages = InfiniteData<Page<Session>>;

function isSettled({ state, chargeStatus, refund }: Session): boolean {
  return (state === 'failed' || chargeStatus === 'paid') && refund?.status !== 'pending';
}

export function useTripStatus(session: Session): TripStatus {
  const { clock } = useServices();
  return useCoverState((state) => tripStatus(session, state, clock.now()));
}

export function useHistory(vehicleId: string | undefined): {
  query: UseInfiniteQueryResult<Pages>;
  refresh: () => Promise<unknown>;
} {
  const { api } = useServices();
  const queries = useRiderQueries();
  const queryKey = ['history', vehicleId, useCoverState(tripsVersion)];
  const query = useInfiniteQuery(
    {
      queryKey,
      queryFn: ({ pageParam }) => api.sessions({ vehicleId, cursor: pageParam, limit: PAGE_SIZE }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.nextCursor,
      // The old list stays up while a new trip is fetched, but never under another vehicle's name.
      placeholderData: (previous, last) => (last?.queryKey[1] === vehicleId ? previous : undefined),
      gcTime: 0,
    },
    queries,
  );
  useOnReturn(() => {
    if ((query.data?.pages.length ?? 0) <= MAX_PAGES_REFRESHED) void query.refetch();
  });

  function refresh(): Promise<unknown> {
    queries.setQueryData<Pages>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    return query.refetch();
  }
  return { query, refresh };
}

export function useRecentTrips(vehicleId: string): UseQueryResult<Page<Session>> {
  const { api } = useServices();
  const query = useQuery(
    {
      queryKey: ['recent-trips', vehicleId, useCoverState(tripsVersion)],
      queryFn: () => api.sessions({ vehicleId, limit: RECENT_TRIPS }),
      placeholderData: keepPreviousData,
    },
    useRiderQueries(),
  );
  useOnReturn(() => void query.refetch());
  return query;
}

/** One trip, kept up to date until its money has settled. */
export function useTrip(id: string): { session?: Session; query: UseQueryResult<Session> } {
  const { api, cover } = useServices();
  const showing = useIsShowing();
  // What the phone already holds is shown at once, and is all there is when the signal has gone.
  const [held, setHeld] = useState(() => heldSession(cover.getState(), id));
  const query = useQuery(
    {
      queryKey: ['trip', id, useCoverState(tripsVersion)],
      queryFn: () => api.session(id),
      gcTime: 0,
      refetchInterval({ state: { data = held, dataUpdateCount } }) {
        if (!showing || !data || isSettled(data)) return false;
        return Math.min(FIRST_POLL_MS * Math.max(1, dataUpdateCount / 2), LONGEST_POLL_MS);
      },
    },
    useRiderQueries(),
  );
  useOnReturn(() => void query.refetch());

  const session = query.data ?? held;
  if (session !== held) setHeld(session);
  const hasEnded = session?.state === 'ended';
  const chargeStatus = session?.chargeStatus;
  useEffect(() => {
    if (hasEnded) cover.dismissNews(id);
  }, [cover, id, hasEnded]);
  // A decline blocks every switch, which Home must know before the rider gets back to it.
  useEffect(() => {
    if (chargeStatus === 'declined') void cover.refresh();
  }, [cover, chargeStatus]);

  return { session, query };
}
