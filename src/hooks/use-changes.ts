import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Api } from '../lib/api/api';
import type { ProfileInput } from '../lib/contract/profile-input';
import type { VehicleSubmission } from '../lib/forms/vehicle-form';
import { PROFILE_KEY } from './use-queries';
import { useRiderQueries } from './use-rider-queries';
import { useServices } from './use-services';

type Change<Input> = UseMutationResult<unknown, Error, Input>;

/** Home is fetched again whatever the outcome: a call with no reply may still have been made. */
function useChange<Input>(call: (api: Api, input: Input) => Promise<unknown>): Change<Input> {
  const { api, cover } = useServices();
  return useMutation(
    {
      mutationFn: (input: Input) => call(api, input),
      onSuccess: () => cover.refresh(),
      onError: () => void cover.refresh(),
    },
    useRiderQueries(),
  );
}

export function useSaveProfile(): Change<ProfileInput> {
  const queries = useRiderQueries();
  return useChange(async (api, input) => {
    queries.setQueryData(PROFILE_KEY, await api.saveProfile(input));
  });
}

/** Adds a vehicle, or edits the one with this id. */
export function useSaveVehicle(id: string | undefined): Change<VehicleSubmission> {
  return useChange((api, { registrationPhoto, ...fields }) => {
    if (id)
      return api.editVehicle(id, { ...fields, registrationPhoto: registrationPhoto ?? undefined });
    if (!registrationPhoto) throw new Error('A new vehicle needs its registration photo');
    return api.addVehicle({ ...fields, registrationPhoto });
  });
}

export function useDeleteVehicle(): Change<string> {
  return useChange((api, id) => api.deleteVehicle(id));
}

export function useMakeDefaultCard(): Change<string> {
  return useChange((api, id) => api.makeDefaultCard(id));
}

export function useRemoveCard(): Change<string> {
  return useChange((api, id) => api.removeCard(id));
}

export function useRequestDeletion(): Change<void> {
  const { signOut } = useServices();
  return useChange(async (api) => {
    await signOut({ kind: 'deletion', request: await api.requestDeletion() });
  });
}
