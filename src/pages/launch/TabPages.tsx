import { createElement, memo, useEffect, type ReactNode } from 'react';
import { useNavigator, useVisits } from '../../hooks/navigation/use-navigation';
import { useVisit, VisitContext } from '../../hooks/navigation/use-visit';
import { useServices } from '../../hooks/use-services';
import { idIn, type Tab } from '../../lib/navigation/paths';
import { stackOf } from '../../lib/navigation/visits';
import { PageStack } from '../../ui/PageStack';
import { pageAt } from './routes';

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

/** A page for each of a tab's visits, mounted for as long as that lasts. */
export function TabPages({ tab }: { tab: Tab }): ReactNode {
  const navigator = useNavigator();
  const { all, current } = useVisits((visits) => visits);
  const stack = stackOf(all, tab);
  return (
    <PageStack
      pages={stack}
      showing={stack.find((visit) => visit === current)}
      canSwipeBack={(visit) => !navigator.hasDraft(visit)}
      onSwipedBack={navigator.goBack}
    >
      {(visit) => (
        <VisitContext value={visit}>
          <RefreshedPage path={visit.path} />
        </VisitContext>
      )}
    </PageStack>
  );
}
