/** False for a rider who has asked their phone for less motion. */
export const isAnimated = !matchMedia('(prefers-reduced-motion: reduce)').matches;
