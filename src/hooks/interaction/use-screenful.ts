import { startTransition, useEffect, useState } from 'react';

const REST_AFTER_MS = 150;

/**
 * How many of a list's items to draw: `screenful` at first, so that a long list opens as fast as a
 * short one, and all of them soon after the screen `isDrawn`.
 */
export function useScreenfulFirst(screenful: number, isDrawn = true): number {
  const [isWhole, setWhole] = useState(false);
  useEffect(() => {
    if (!isDrawn) return;
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setWhole(true)), REST_AFTER_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [isDrawn]);
  return isWhole ? Infinity : screenful;
}
