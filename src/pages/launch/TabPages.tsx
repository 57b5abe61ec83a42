import { IonPage } from '@ionic/react';
import { clsx } from 'clsx';
import {
  createElement,
  memo,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useNavigator, useVisits } from '../../hooks/navigation/use-navigation';
import { useVisit, VisitContext } from '../../hooks/navigation/use-visit';
import { useServices } from '../../hooks/use-services';
import { idIn, type Tab } from '../../lib/navigation/paths';
import { stackOf, type Visit } from '../../lib/navigation/visits';
import { isAnimated, slideAnimation, useSwipeBack } from '../../ui/page-slide';
import { pageAt } from './routes';
import styles from './TabPages.module.css';

const RefreshedPage = memo(function RefreshedPage({ path }: { path: string }): ReactNode {
  const { cover } = useServices();
  useVisit({ onReturn: () => void cover.refresh() });
  useEffect(() => {
    // Until then, the launch's own call is still under way or being retried.
    if (cover.getState().fresh) void cover.refresh();
  }, [cover]);
  const page = pageAt(path);
  return page && createElement(page, { id: idIn(path) });
});

/** A page for each of a tab's visits. A move cuts short any slide that is under way. */
export function TabPages({ tab }: { tab: Tab }): ReactNode {
  const navigator = useNavigator();
  const { all, current } = useVisits((visits) => visits);
  const visits = stackOf(all, tab);
  const showing = visits.find((visit) => visit === current);
  const stack = useRef<HTMLDivElement>(null);

  const [{ to, from }, setSlide] = useState<{ to?: Visit; from?: Visit }>({ to: showing });
  if (to !== showing) setSlide({ to: showing, from: showing && isAnimated() ? to : undefined });
  // A page whose visit has ended stays until it has slid away.
  const ended = from && !visits.includes(from) ? from : null;
  useLayoutEffect(() => {
    if (!from || !stack.current) return;
    const animation = slideAnimation(stack.current, ended ? 'back' : 'forward');
    void animation.onFinish(() => setSlide({ to })).play();
    return () => void animation.destroy();
  }, [to, from, ended]);

  const beneath = visits.at(-2);
  const isSwiping = useSwipeBack(stack, beneath && showing, {
    canStart: () => !from && !navigator.hasDraft(),
    onSwiped() {
      setSlide({ to: beneath });
      navigator.goBack();
    },
  });

  const inView = [showing, from ?? (isSwiping && beneath)];
  return (
    <div ref={stack} className={clsx(styles.stack, from && styles.sliding)}>
      {visits.concat(ended ?? []).map((visit) => (
        <IonPage key={visit.id} hidden={!inView.includes(visit)} inert={visit !== showing}>
          <VisitContext value={visit}>
            <RefreshedPage path={visit.path} />
          </VisitContext>
        </IonPage>
      ))}
    </div>
  );
}
