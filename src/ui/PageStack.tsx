import { IonPage } from '@ionic/react';
import { clsx } from 'clsx';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { isAnimated } from './motion';
import { slideAnimation, useSwipeBack } from './page-slide';
import styles from './PageStack.module.css';

interface Props<Page> {
  /** The lowest first. All stay mounted. */
  pages: Page[];
  /** The top one, or none while the stack is out of view. */
  showing: Page | undefined;
  canSwipeBack: (page: Page) => boolean;
  onSwipedBack: () => void;
  children: (page: Page) => ReactNode;
}

/** Pages that slide over one another. A change of page cuts short any slide that is under way. */
export function PageStack<Page extends { id: number }>({
  pages,
  showing,
  canSwipeBack,
  onSwipedBack,
  children,
}: Props<Page>): ReactNode {
  const stack = useRef<HTMLDivElement>(null);
  const [slide, setSlide] = useState<{ to?: Page; from?: Page }>({ to: showing });
  if (slide.to !== showing) {
    setSlide({ to: showing, from: isAnimated && showing ? slide.to : undefined });
  }
  // A page that has been closed stays until it has slid away.
  const closed = slide.from && !pages.includes(slide.from) ? [slide.from] : [];
  const direction = closed.length > 0 ? 'back' : 'forward';

  useLayoutEffect(() => {
    if (!slide.from || !stack.current) return;
    const animation = slideAnimation(stack.current, direction);
    void animation.play().then(() => setSlide((now) => (now === slide ? { to: slide.to } : now)));
    return () => void animation.destroy();
  }, [slide, direction]);

  const beneath = showing && pages.at(-2);
  const isSwiping = useSwipeBack(stack, showing, {
    canStart: () => Boolean(beneath && !slide.from && canSwipeBack(showing)),
    onSwiped() {
      setSlide({ to: beneath });
      onSwipedBack();
    },
  });

  const alsoInView = isSwiping ? beneath : slide.from;
  return (
    <div ref={stack} className={clsx(styles.stack, slide.from && styles.sliding)}>
      {[...pages, ...closed].map((page) => (
        <IonPage
          key={page.id}
          hidden={page !== showing && page !== alsoInView}
          inert={page !== showing}
        >
          {children(page)}
        </IonPage>
      ))}
    </div>
  );
}
