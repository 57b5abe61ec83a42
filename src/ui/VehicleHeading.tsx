import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { vehicleName } from '../lib/display/words';
import type { VehicleType } from '../lib/domain/vehicle';
import { VehicleDrawing } from './VehicleDrawing';
import styles from './VehicleHeading.module.css';

export function Plate({ children }: { children: string }): ReactNode {
  return (
    <bdi className={styles.plate} translate="no">
      {children}
    </bdi>
  );
}

interface Props {
  type: VehicleType;
  /** A vehicle, or a trip's record of one. */
  of: { make: string; model: string; plate: string };
  /** `row` is for inside a button, which may hold no heading. */
  look?: 'card' | 'row' | 'hero';
  /** Shown beside the plate. */
  children?: ReactNode;
}

/** A vehicle's drawing, name and plate. A covered one's card is redrawn every second. */
export const VehicleHeading = memo(function VehicleHeading({
  type,
  of,
  look = 'card',
  children,
}: Props): ReactNode {
  const [Box, Name] = look === 'row' ? (['span', 'span'] as const) : (['div', 'h2'] as const);
  return (
    <Box className={clsx(styles.heading, styles[look])}>
      {/* Inert already, its many shapes need no restyling when their page is left. */}
      <span className={styles.drawing} inert>
        <VehicleDrawing type={type} />
      </span>
      <Box className={styles.words}>
        <Name className={styles.name}>
          <bdi>{vehicleName(of)}</bdi>
        </Name>{' '}
        <span className={styles.marks}>
          <Plate>{of.plate}</Plate> {children}
        </span>
      </Box>
    </Box>
  );
});
