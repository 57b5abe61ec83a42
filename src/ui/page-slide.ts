import {
  createGesture,
  getConfig,
  iosTransitionAnimation,
  isPlatform,
  mdTransitionAnimation,
  type Animation,
  type GestureDetail,
} from '@ionic/react';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { flushSync } from 'react-dom';

/** A swipe back begins this near the left edge. */
const EDGE_PX = 50;
/** In pixels a millisecond. A flick this quick goes back from less than half way across. */
const FLICK_SPEED = 0.2;
/** How long a released page would take to cross the whole screen. */
const RELEASE_MS = 250;

export const isAnimated = (): boolean => getConfig()?.getBoolean('animated') ?? true;

/** Ionic's transition for this platform, between the two pages of a stack that are in view. */
export function slideAnimation(
  stack: HTMLElement,
  direction: 'forward' | 'back',
  easing?: string,
): Animation {
  const inView = [...stack.querySelectorAll<HTMLElement>(':scope > :not([hidden])')];
  const [enteringEl = stack, leavingEl] = direction === 'back' ? inView : inView.reverse();
  const transition = isPlatform('ios') ? iosTransitionAnimation : mdTransitionAnimation;
  return transition(stack, { baseEl: stack, enteringEl, leavingEl, direction, easing });
}

interface Swipe {
  canStart: () => boolean;
  onSwiped: () => void;
}

/** iOS's swipe back from `page`. True while it lasts, when the page beneath must be in view too. */
export function useSwipeBack(
  stack: RefObject<HTMLElement | null>,
  page: unknown,
  swipe: Swipe,
): boolean {
  const [isSwiping, setSwiping] = useState(false);
  const canStart = useEffectEvent(() => !isSwiping && swipe.canStart());
  const onSwiped = useEffectEvent(swipe.onSwiped);

  useEffect(() => {
    const element = stack.current;
    if (!element || !page || !isPlatform('ios')) return;
    let animation: Animation | undefined;
    const progress = ({ deltaX }: GestureDetail): number =>
      Math.min(Math.max(deltaX / element.clientWidth, 0.01), 0.99);
    function stop(): void {
      animation?.destroy();
      setSwiping(false);
    }
    const gesture = createGesture({
      el: element,
      gestureName: 'swipe-back',
      canStart: ({ startX }) => startX <= EDGE_PX && canStart(),
      onStart() {
        flushSync(() => setSwiping(true));
        animation = slideAnimation(element, 'back', 'linear').progressStart();
      },
      onMove: (detail) => void animation?.progressStep(progress(detail)),
      onEnd(detail) {
        const [step, speed] = [progress(detail), detail.velocityX];
        const goesBack = speed > FLICK_SPEED || (speed >= 0 && step > 0.5);
        const finish = (): void => flushSync(goesBack ? onSwiped : stop);
        animation?.onFinish(finish).progressEnd(goesBack ? 1 : 0, step, RELEASE_MS);
      },
    });
    gesture.enable();
    return () => {
      gesture.destroy();
      stop();
    };
  }, [stack, page]);
  return isSwiping;
}
