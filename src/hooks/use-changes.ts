import type { ProfileInput } from '../lib/contract/profile-input';
import type { VehicleSubmission } from '../lib/forms/vehicle-form';
import { useChange, type Change } from './use-change';

export function useSaveProfile(): Change<ProfileInput> {
  return useChange({
    call: (api, input) => api.saveProfile(input),
    invalidates: ['profile', 'home'],
  });
}

/** Adds a vehicle, or edits the one with this id. */
export function useSaveVehicle(id: string | undefined): Change<VehicleSubmission> {
  return useChange({
    invalidates: ['home'],
    call: (api, { registrationPhoto, ...fields }) => {
      if (id)
        return api.editVehicle(id, {
          ...fields,
          registrationPhoto: registrationPhoto ?? undefined,
        });
      if (!registrationPhoto) throw new Error('A new vehicle needs its registration photo');
      return api.addVehicle({ ...fields, registrationPhoto });
    },
  });
}

export function useDeleteVehicle(): Change<string> {
  return useChange({ call: (api, id) => api.deleteVehicle(id), invalidates: ['home'] });
}

export function useMakeDefaultCard(): Change<string> {
  return useChange({ call: (api, id) => api.makeDefaultCard(id), invalidates: ['home'] });
}

export function useRemoveCard(): Change<string> {
  return useChange({ call: (api, id) => api.removeCard(id), invalidates: ['home'] });
}
