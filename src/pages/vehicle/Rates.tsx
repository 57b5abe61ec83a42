import type { ReactNode } from 'react';
import { useDisplayedCover } from '../../hooks/cover/use-cover';
import type { Vehicle } from '../../lib/contract/vehicle';
import { formatAmount } from '../../lib/display/words';
import { ratesToShow } from '../../lib/wording/rates';
import { Fact, Group } from '../../ui/Group';

export function Rates({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { shown } = useDisplayedCover(vehicle);
  return ratesToShow(vehicle, shown).map(({ title, hourlyRate, dailyCap, currency }) => (
    <Group key={title} title={title}>
      <Fact label="Hourly rate">{formatAmount(hourlyRate, currency)}</Fact>
      <Fact label="Daily cap">{formatAmount(dailyCap, currency)}</Fact>
    </Group>
  ));
}
