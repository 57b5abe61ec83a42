import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Page } from '../../lib/contract/common';
import type { Session } from '../../lib/contract/session';
import { stillOn } from '../../lib/wording/still-on';
import { isSettling, tripSummary, tripStatus, type TripSummary } from '../../lib/wording/trip';
import { heldSession } from '../../lib/cover/trips';
import { SECOND_MS } from '../../lib/domain/time';
import { useCoverState } from '../cover/use-cover';
import { useServices } from '../use-services';
import { useVisit } from '../navigation/use-visit';

const RECENT_TRIPS = 5;
/** A charge settles within seconds. One that has not is asked about less and less often. */
const FIRST_POLL_MS = SECOND_MS;
const LONGEST_POLL_MS = 4 * SECOND_MS;
/** A settled trip can still be credited or charged back while its receipt is open. */
const SETTLED_POLL_MS = 15 * SECOND_MS;

/** How the key of every page of trips begins. */
export const TRIP_LISTS = ['trips', 'lists'];

const pollMsAfter = (replies: number): number =>
  Math.min(FIRST_POLL_MS * Math.max(1, replies / 2), LONGEST_POLL_MS);

/** Each page is asked at every draw of History, which may hold thousands of trips. */
const settlingPages = new WeakMap<Page<Session>, boolean>();

export function hasSettling(page: Page<Session> | undefined): boolean {
  if (!page) return false;
  const found = settlingPages.get(page) ?? page.items.some(isSettling);
  settlingPages.set(page, found);
  return found;
}

export function pollWhileSettling(query: {
  state: { data?: Page<Session>; dataUpdateCount: number };
}): number | false {
  const { data, dataUpdateCount } = query.state;
  return hasSettling(data) ? pollMsAfter(dataUpdateCount) : false;
}

export function useTripSummary(session: Session): TripSummary {
  const { clock } = useServices();
  const status = useCoverState((state) => tripStatus(session, state, clock.now()));
  return tripSummary(session, status);
}

export function useRecentTrips(vehicleId: string): UseQueryResult<Page<Session>> {
  const { api } = useServices();
  const { showing } = useVisit({ onReturn: () => void query.refetch({ cancelRefetch: false }) });
  const query: UseQueryResult<Page<Session>> = useQuery({
    queryKey: [...TRIP_LISTS, 'recent', vehicleId],
    queryFn: () => api.sessions({ vehicleId, limit: RECENT_TRIPS }),
    enabled: showing,
    refetchInterval: pollWhileSettling,
  });
  return query;
}

/** One trip, kept up to date while it is on the screen. */
export function useTrip(id: string): { session?: Session; query: UseQueryResult<Session> } {
  const { api, cover, clock } = useServices();
  const queries = useQueryClient();
  const { showing } = useVisit({ onReturn: () => void query.refetch() });
  // What the phone already holds is shown at once, and is all there is when the signal has gone.
  const [held] = useState(() => heldSession(cover.getState(), id));
  const query: UseQueryResult<Session> = useQuery({
    queryKey: ['trips', 'one', id],
    async queryFn() {
      const trip = await api.session(id);
      // So that going back shows what the receipt did.
      const isBehind = (listed: Session): boolean =>
        listed.id === id && JSON.stringify(listed) !== JSON.stringify(trip);
      void queries.invalidateQueries({
        queryKey: TRIP_LISTS,
        predicate: ({ state }) =>
          (state.data as Page<Session> | undefined)?.items.some(isBehind) ?? false,
      });
      return trip;
    },
    gcTime: 0,
    refetchInterval({ state: { data = held, dataUpdateCount } }) {
      if (!showing || !data) return false;
      const isOpen = data.state === 'active' || data.chargeStatus === 'declined';
      return isOpen || isSettling(data) ? pollMsAfter(dataUpdateCount) : SETTLED_POLL_MS;
    },
  });

  const session = query.data ?? held;
  const hasEnded = session?.state === 'ended';
  // The receipt takes the place of word of its trip, unless Home turns out to hold a later one.
  const hasUnreadUpdate = useCoverState((state) =>
    state.tripUpdates.some(
      (update) =>
        update.session.id === id && update.checked && !stillOn(state, update, clock.now()),
    ),
  );
  useEffect(() => {
    if (showing && hasEnded && hasUnreadUpdate) void cover.dismissNotice(id);
  }, [cover, id, showing, hasEnded, hasUnreadUpdate]);
  // A debt blocks every switch, so Home must agree with the receipt before the rider gets back to it.
  const isDebt = Boolean(query.data?.debtReason);
  const chargeStatus = query.data?.chargeStatus;
  useEffect(() => {
    const known = cover.getState().home?.debts.some(({ sessionId }) => sessionId === id);
    if (chargeStatus && (isDebt || known)) void cover.refresh();
  }, [cover, id, isDebt, chargeStatus]);

  return { session, query };
}
