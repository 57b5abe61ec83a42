import type { Vehicle } from '../contract/vehicle';
import type { DisplayedCover } from '../cover/displayed';

export interface TitledRates {
  title: string;
  hourlyRate: string;
  dailyCap: string;
  currency: string;
}

/** A trip and its renewal keep the rates that the rider confirmed, whatever the vehicle's are now. */
export function ratesToShow(vehicle: Vehicle, shown: DisplayedCover): TitledRates[] {
  const renewal = shown.state === 'on' && shown.renewal?.state === 'booked' && shown.renewal;
  const inOrder = [
    ['Rate of this trip', 'session' in shown && shown.session],
    ['Rate of its renewal', renewal && renewal.session],
    ['Rate from your next trip', vehicle],
  ] as const;
  const known = inOrder.flatMap(([title, source]): TitledRates[] => {
    if (!source || !source.hourlyRate || !source.dailyCap) return [];
    const { hourlyRate, dailyCap, currency } = source;
    return [{ title, hourlyRate, dailyCap, currency }];
  });
  const prices = known.map(({ hourlyRate, dailyCap, currency }) =>
    [hourlyRate, dailyCap, currency].join(),
  );
  const different = known.filter((_, at) => prices[at] !== prices[at - 1]);
  const isTheVehicles = different.length === 1 && vehicle.hourlyRate !== null;
  return isTheVehicles ? different.map((rates) => ({ ...rates, title: 'Rate' })) : different;
}
