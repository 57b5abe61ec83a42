import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Api } from '../lib/api/api';
import { useServices } from './use-services';

export type Change<Input, Result = unknown> = UseMutationResult<Result, Error, Input>;

/** Home, or the first part of the keys of some queries. */
type Held = 'home' | 'profile' | 'trips';

interface Options<Input, Result> {
  call: (api: Api, input: Input) => Promise<Result>;
  invalidates: Held[];
}

/** What it invalidates is fetched again whatever the outcome: a call with no reply may have been made. */
export function useChange<Input = void, Result = unknown>({
  call,
  invalidates,
}: Options<Input, Result>): Change<Input, Result> {
  const { api, cover } = useServices();
  const queries = useQueryClient();
  const fetchAgain = () =>
    Promise.all(
      invalidates.map((held) =>
        held === 'home' ? cover.refresh() : queries.invalidateQueries({ queryKey: [held] }),
      ),
    );
  return useMutation({
    mutationFn: (input: Input) => call(api, input),
    onSuccess: fetchAgain,
    onError: () => void fetchAgain(),
  });
}
