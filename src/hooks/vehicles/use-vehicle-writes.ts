import { nullIfNotFound } from '../../lib/api/api-error';
import type { Home } from '../../lib/contract/home';
import { showsSubmission, type VehicleSubmission } from '../../lib/forms/vehicle-form';
import { useWrite, type Write } from '../requests/use-write';

const vehicleIn = (home: Home, id: string) => home.vehicles.find((vehicle) => vehicle.id === id);

/** For a new vehicle, the form makes `id`, so that submitting it again cannot add it twice. */
export function useSubmitVehicle(id: string): Write<VehicleSubmission> {
  return useWrite({
    call(api, submission) {
      if (submission.kind === 'add') return api.addVehicle({ id, ...submission.details });
      const changes = { ...submission.details, seenStatus: submission.before.status };
      return changes.seenStatus === 'approved'
        ? api.requestVehicleChange(id, changes)
        : api.editVehicle(id, changes);
    },
    invalidates: ['home'],
    wasMade: (home, submission) => showsSubmission(vehicleIn(home, id), submission),
  });
}

export function useDeleteVehicle(id: string): Write<void> {
  return useWrite({
    // An earlier try, or another phone, may have done it.
    call: (api) => api.deleteVehicle(id).catch(nullIfNotFound),
    invalidates: ['home'],
    wasMade: (home) => !vehicleIn(home, id),
  });
}
