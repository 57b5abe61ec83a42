import type { CoverState } from '../cover/state';
import { formatShortDateTime } from '../display/time';
import { vehicleWithPlate } from '../display/words';
import { referenceOf } from '../domain/session';
import type { NoticeText } from './notice-text';

/**
 * Trips that this phone knew of and the server does not. The server answers in the same way for an
 * erased account, which only a Home that has just been fetched rules out.
 */
export function missingTripNotices(state: CoverState): NoticeText<'no_record'>[] {
  const { home, fresh, missingTrips } = state;
  const phone = home?.insurer.supportPhone ?? home?.insurer.claimsPhone;
  const whom = home && phone ? `${home.insurer.name} on ${phone}` : 'the insurer (see Help)';
  const call = fresh
    ? 'Call'
    : 'If your account has been erased, there is no more to do. If not, call';
  return missingTrips.map(({ sessionId, vehicleId, startedAtMs }) => {
    const vehicle = home?.vehicles.find(({ id }) => id === vehicleId);
    const name = vehicle ? ` for ${vehicleWithPlate(vehicle)}` : '';
    return {
      kind: 'no_record',
      tone: 'problem',
      sessionId,
      title: 'We have no record of a trip',
      body: `This phone showed cover${name} from ${formatShortDateTime(startedAtMs)}. Do not rely on it. ${call} ${whom}, and give the reference ${referenceOf(sessionId)}.`,
    };
  });
}
