import type { ReactNode } from 'react';
import type { VehicleType } from '../lib/domain/vehicle';
import styles from './VehicleDrawing.module.css';

/** Both wheels' circles of one radius. A list has many drawings, so each has few elements. */
const rings = (centresX: number[], y: number, radius: number): string =>
  centresX
    .map(
      (x) =>
        `M${x + radius} ${y}a${radius} ${radius} 0 0 1 ${-2 * radius} 0 ${radius} ${radius} 0 0 1 ${2 * radius} 0`,
    )
    .join('');
const motorcycleRings = (radius: number): string => rings([42, 160], 78, radius);
const carRings = (radius: number): string => rings([48, 152], 90, radius);

const MOTORCYCLE = (
  <>
    <path
      className={styles.body}
      d="M15 22 52 28Q64 39 82 37 90 20 110 21L128 28 147 26Q168 29 182 42 166 48 150 47 128 59 128 92H86Q75 87 74 70L69 52 42 39Z"
    />
    <path
      d={`M147 26 136 14Q155 15 168 32M158.5 75 146 50M45 76.5 73 64M45.5 79 76 81M128 28 122 19H115${motorcycleRings(26)}${motorcycleRings(3.5)}`}
    />
    <path
      className={styles.fine}
      d={`M82 37 99 47 138 37M99 47 112 66 95 92M160 37 171 40M69 52 84 54 92 68 75 74M119 51 128 49${motorcycleRings(19)}`}
    />
  </>
);

const CLASSIC_CAR = (
  <g transform="translate(0 -6)">
    <path
      className={styles.body}
      d="M28 90 9 85Q2 78 6 72 24 63 42 51 58 42 79 43 90 44 101 61 140 57 168 63 190 68 198 79 195 88 172 90A20 21 0 0 0 132 91H68A20 21 0 0 0 28 90Z"
    />
    <path
      className={styles.fine}
      d={`M42 62Q56 48 78 48 85 49 93 62ZM65 49V68M98 66Q102 78 98 86H74M70 68H75M175 70Q184 70 189 76 180 77 175 70M110 67H126M3 79H20${carRings(10.5)}`}
    />
    <path d={carRings(16) + carRings(2)} />
    <path className={styles.spokes} d={carRings(6.5)} />
  </g>
);

/** As wide as its container, in the colour of its text. */
export function VehicleDrawing({ type }: { type: VehicleType }): ReactNode {
  return (
    <svg className={styles.drawing} viewBox="0 8 200 100" aria-hidden>
      {type === 'motorcycle' ? MOTORCYCLE : CLASSIC_CAR}
    </svg>
  );
}

/** Both kinds of vehicle, parked on one line. */
export function Garage(): ReactNode {
  return (
    <svg className={styles.garage} viewBox="0 0 400 104" aria-hidden>
      <g transform="translate(-6 24) scale(.75)">{MOTORCYCLE}</g>
      <g transform="translate(150 -22) scale(1.24)">{CLASSIC_CAR}</g>
      <path className={styles.fine} d="M0 102.5H400" />
    </svg>
  );
}
