import { hasCode } from '../../lib/api/api-error';
import type { Vehicle } from '../../lib/contract/vehicle';
import { showsSubmission, type VehicleSubmission } from '../../lib/forms/vehicle-form';
import { useChange, type Change } from '../requests/use-change';
import { useServices } from '../use-services';

function useLatestVehicle(id: string): () => Vehicle | undefined {
  const { cover } = useServices();
  return () => cover.getState().home?.vehicles.find((vehicle) => vehicle.id === id);
}

/** For a new vehicle, the form makes `id`, so that submitting it again cannot add it twice. */
export function useSubmitVehicle(id: string): Change<VehicleSubmission> {
  const latest = useLatestVehicle(id);
  return useChange({
    call(api, submission) {
      if (submission.kind === 'add') return api.addVehicle({ id, ...submission.details });
      const changes = { ...submission.details, seenStatus: submission.before.status };
      return changes.seenStatus === 'approved'
        ? api.requestVehicleChange(id, changes)
        : api.editVehicle(id, changes);
    },
    invalidates: ['home'],
    wasMade: (submission) => showsSubmission(latest(), submission),
  });
}

export function useDeleteVehicle(id: string): Change<void> {
  const latest = useLatestVehicle(id);
  return useChange({
    call: (api) =>
      api.deleteVehicle(id).catch((error: unknown) => {
        // An earlier try, or another phone, has done it.
        if (!hasCode(error, 'not_found')) throw error;
      }),
    invalidates: ['home'],
    wasMade: () => !latest(),
  });
}
