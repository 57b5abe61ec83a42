import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Api } from '../../lib/api/api';
import { ApiError, hasCode } from '../../lib/api/api-error';
import type { Home } from '../../lib/contract/home';
import { useCoverState } from '../cover/use-cover';
import { useServices } from '../use-services';

interface Options<Input> {
  call: (api: Api, input: Input) => Promise<unknown>;
  /** Home, or the first part of the keys of some queries. */
  invalidates: ('home' | 'profile')[];
  /** Whether what has been fetched again shows what was written. If so, a lost reply is a success. */
  wasMade?: (home: Home, input: Input) => boolean;
}

/** A request that writes to the server. */
export type Write<Input> = UseMutationResult<void, Error, Input> & {
  wasMade: (input: Input) => boolean;
};

/** The server may or may not have acted. */
export function isUnanswered(error: unknown): boolean {
  return hasCode(error, 'offline', 'unavailable', 'bad_reply', 'internal');
}

/** Takes the place of "Connection needed" once the server has been heard from again. */
const NO_ANSWER = Object.assign(new ApiError('offline'), { message: 'No answer came. Try again.' });

/** What it invalidates is fetched again whatever the outcome: a call with no reply may have been made. */
export function useWrite<Input = void>(options: Options<Input>): Write<Input> {
  const { api, cover } = useServices();
  const queries = useQueryClient();
  const fetchAgain = () =>
    Promise.all(
      options.invalidates.map((held) =>
        held === 'home' ? cover.refresh() : queries.invalidateQueries({ queryKey: [held] }),
      ),
    );

  function wasMade(input: Input): boolean {
    const { home, failure } = cover.getState();
    // While the server is out of reach, what the phone holds proves nothing.
    return home !== null && !failure && Boolean(options.wasMade?.(home, input));
  }

  async function write(input: Input): Promise<void> {
    try {
      await options.call(api, input);
      await fetchAgain();
    } catch (error) {
      const fetched = fetchAgain();
      if (!options.wasMade || !isUnanswered(error)) throw error;
      await fetched;
      if (!wasMade(input)) throw error;
    }
  }
  const mutation = useMutation({ mutationFn: write });
  const wasCutOff = hasCode(mutation.error, 'offline');
  const isReconnected = useCoverState(({ failure }) => wasCutOff && failure === null);
  return mutation.isError && isReconnected
    ? { ...mutation, error: NO_ANSWER, wasMade }
    : { ...mutation, wasMade };
}
