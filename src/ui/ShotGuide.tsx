import type { ReactNode } from 'react';
import type { PhotoView } from '../lib/domain/photo';
import type { VehicleType } from '../lib/domain/vehicle';
import styles from './ShotGuide.module.css';

const FROM_ABOVE: Record<VehicleType, ReactNode> = {
  motorcycle: (
    <>
      <path d="M60 71H50a4 4 0 0 0 0 8H60M140 72H151a3 3 0 0 1 0 6H140" />
      <path d="M57 72Q70 67 88 70 100 62 116 67 132 64 143 75 132 86 116 83 100 88 88 80 70 83 57 78Z" />
      <path d="M116 56 123 68V82L116 94M88 70Q93 75 88 80M72 70V80M130 70Q135 75 130 80" />
    </>
  ),
  classic_car: (
    <>
      <path d="M48 62Q52 53 70 53H128Q156 55 156 75T128 97H70Q52 97 48 88 45 75 48 62Z" />
      <path d="M96 58Q108 75 96 92L88 88Q93 75 88 62ZM70 63Q67 75 70 87L59 84Q56 75 59 66ZM112 71 142 73V77L112 79M140 60 148 65M140 90 148 85" />
    </>
  ),
};

/** The vehicle from above, and where to stand. Opposite corners show all four of its sides. */
export function ShotGuide({ type, view }: { type: VehicleType; view: PhotoView }): ReactNode {
  return (
    <svg className={styles.guide} viewBox="0 0 200 150" aria-hidden>
      <g className={styles.camera} transform={view === 'rear' ? 'rotate(180 100 75)' : undefined}>
        <path className={styles.sight} d="M170 124 40 94 158 46Z" />
        <g transform={`translate(172 126) rotate(${view === 'rear' ? 180 : 0})`}>
          <circle r="14" />
          <path className={styles.glyph} d="M-7-4H-4L-2.5-6.5H2.5L4-4H7V6H-7Z" />
          <circle className={styles.glyph} cy="0.8" r="2.4" />
        </g>
      </g>
      <g className={styles.vehicle}>{FROM_ABOVE[type]}</g>
      <path className={styles.forward} d="M168 75H182M177 70 182 75 177 80" />
    </svg>
  );
}
