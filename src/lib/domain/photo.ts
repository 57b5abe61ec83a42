import { MINUTE_MS } from './time';

export const PHOTO_MIN_LONG_SIDE_PX = 1280;
export const PHOTO_MAX_BYTES = 2 * 1024 * 1024;
export const PHOTO_MAX_PIXELS = 25_000_000;

/** Photos show the vehicle as the trip starts, so older ones are taken again. */
export const PHOTO_MAX_AGE_MS = 10 * MINUTE_MS;

export const PHOTO_VIEWS = ['front', 'rear'] as const;
export type PhotoView = (typeof PHOTO_VIEWS)[number];

export function isLargeEnough(size: { width: number; height: number }): boolean {
  return Math.max(size.width, size.height) >= PHOTO_MIN_LONG_SIDE_PX;
}
