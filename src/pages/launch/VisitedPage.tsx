import { IonPage } from '@ionic/react';
import {
  memo,
  useEffect,
  useRef,
  useState,
  type FunctionComponent,
  type ReactNode,
  type RefObject,
} from 'react';
import { useResolvedPath } from 'react-router-dom';
import { useNavigatorState } from '../../hooks/navigation/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useVisit, VisitContext } from '../../hooks/navigation/use-visit';
import { tabOf } from '../../lib/navigation/paths';
import { idIn } from '../../lib/navigation/visits';

export type Page = FunctionComponent<{ id: string }>;

/** Longer than a page takes to slide in or away. */
const TRANSITION_MS = 700;

const Refreshed = memo(function Refreshed({ page: Content, id }: { page: Page; id: string }) {
  const { cover } = useServices();
  useVisit({ onReturn: () => void cover.refresh() });
  useEffect(() => {
    // Until then, the launch's own call is still under way or being retried.
    if (cover.getState().fresh) void cover.refresh();
  }, [cover]);
  return <Content id={id} />;
});

/** Transitions that overtake one another can leave Ionic showing the wrong page, or two. */
function useSettledPage(showing: boolean): RefObject<HTMLElement | null> {
  const page = useRef<HTMLElement>(null);
  useEffect(() => {
    const element = page.current;
    if (!element) return;
    let timer: ReturnType<typeof setTimeout>;
    function settle(): void {
      element?.classList.toggle('ion-page-hidden', !showing);
      if (!showing) return;
      element?.classList.remove('ion-page-invisible');
      element?.removeAttribute('aria-hidden');
    }
    function settleSoon(): void {
      clearTimeout(timer);
      timer = setTimeout(settle, TRANSITION_MS);
    }
    const overtaken = showing ? 'ionViewDidLeave' : 'ionViewDidEnter';
    element.addEventListener(overtaken, settleSoon);
    settleSoon();
    return () => {
      clearTimeout(timer);
      element.removeEventListener(overtaken, settleSoon);
    };
  }, [showing]);
  return page;
}

/**
 * Every routed screen is drawn in this. Ionic keeps a page mounted after the rider has left it, so
 * its content is mounted anew for each visit, and taken down once that has ended.
 */
export function VisitedPage({ page }: { page: Page }): ReactNode {
  const { pathname } = useResolvedPath('.');
  const { all, current } = useNavigatorState(({ visits }) => visits);
  const visit = all.find(({ path }) => path === pathname);
  const [drawn, setDrawn] = useState(visit);
  if (visit && visit !== drawn) setDrawn(visit);
  useEffect(() => {
    if (visit) return;
    const timer = setTimeout(() => setDrawn(undefined), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [visit]);

  const showing = visit === current;
  const isOnOtherTab = drawn && current && tabOf(drawn.path) !== tabOf(current.path);
  return (
    <IonPage
      ref={useSettledPage(showing)}
      inert={!showing}
      data-other-tab={isOnOtherTab || undefined}
    >
      {drawn && (
        <VisitContext key={drawn.id} value={drawn}>
          <Refreshed page={page} id={idIn(drawn.path)} />
        </VisitContext>
      )}
    </IonPage>
  );
}
