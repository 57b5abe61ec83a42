import { hasCode } from '../../lib/api/api-error';
import type { Vehicle } from '../../lib/contract/vehicle';
import { showsSubmission, type VehicleSubmission } from '../../lib/forms/vehicle-form';
import { useWrite, type Write } from '../requests/use-write';
import { useServices } from '../use-services';

function useLatestVehicle(id: string): () => Vehicle | undefined {
  const { cover } = useServices();
  return () => cover.getState().home?.vehicles.find((vehicle) => vehicle.id === id);
}

/** For a new vehicle, the form makes `id`, so that submitting it again cannot add it twice. */
export function useSubmitVehicle(id: string): Write<VehicleSubmission> {
  const latest = useLatestVehicle(id);
  return useWrite({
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

export function useDeleteVehicle(id: string): Write<void> {
  const latest = useLatestVehicle(id);
  return useWrite({
    call: (api) =>
      api.deleteVehicle(id).catch((error: unknown) => {
        // An earlier try, or another phone, has done it.
        if (!hasCode(error, 'not_found')) throw error;
      }),
    invalidates: ['home'],
    wasMade: () => !latest(),
  });
}
