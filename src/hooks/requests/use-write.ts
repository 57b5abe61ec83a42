import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Api } from '../../lib/api/api';
import { ApiError, hasCode } from '../../lib/api/api-error';
import { useCoverState } from '../cover/use-cover';
import { useServices } from '../use-services';

/** Home, or the first part of the keys of some queries. */
type Held = 'home' | 'profile' | 'trips';

interface Options<Input, Result> {
  call: (api: Api, input: Input) => Promise<Result>;
  invalidates: Held[];
  /** Whether what has been fetched again shows what was written. If so, a lost reply is a success. */
  wasMade?: (input: Input) => boolean;
}

/** A request that writes to the server. One whose reply was lost has no result. */
export type Write<Input, Result = unknown> = UseMutationResult<Result | undefined, Error, Input> & {
  wasMade: (input: Input) => boolean;
};

/** The server may or may not have acted. */
export function isUnanswered(error: unknown): boolean {
  return hasCode(error, 'offline', 'unavailable', 'bad_reply', 'internal');
}

/** Takes the place of "Connection needed" once the server has been heard from again. */
const NO_ANSWER = Object.assign(new ApiError('offline'), { message: 'No answer came. Try again.' });

/** What it invalidates is fetched again whatever the outcome: a call with no reply may have been made. */
export function useWrite<Input = void, Result = unknown>(
  options: Options<Input, Result>,
): Write<Input, Result> {
  const { api, cover } = useServices();
  const queries = useQueryClient();
  const fetchAgain = () =>
    Promise.all(
      options.invalidates.map((held) =>
        held === 'home' ? cover.refresh() : queries.invalidateQueries({ queryKey: [held] }),
      ),
    );
  // While the server is out of reach, what the phone holds proves nothing.
  const wasMade = (input: Input) => !cover.getState().failure && Boolean(options.wasMade?.(input));

  async function write(input: Input): Promise<Result | undefined> {
    try {
      const result = await options.call(api, input);
      await fetchAgain();
      return result;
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
