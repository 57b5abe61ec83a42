import { IonPage } from '@ionic/react';
import { useEffect, useState, type FunctionComponent, type ReactNode } from 'react';
import { useParams } from 'react-router-dom';
import { useServices } from '../../hooks/use-services';
import { useVisit, useVisitOfRoute } from '../../hooks/use-visit';

export type Page = FunctionComponent<{ id: string }>;

/** Longer than a page takes to slide away. */
const LEAVING_MS = 700;

function Refreshed({ page: Content }: { page: Page }): ReactNode {
  const { cover } = useServices();
  const [id = ''] = useState(useParams().id);
  useVisit({ onReturn: () => void cover.refresh() });
  useEffect(() => {
    // Until then, the launch's own call is still under way or being retried.
    if (cover.getState().fresh) void cover.refresh();
  }, [cover]);
  return <Content id={id} />;
}

/**
 * Every routed screen is drawn in this. Ionic keeps a page mounted after the rider has left it, so
 * its content is mounted anew for each visit, and taken down once that has ended.
 */
export function VisitedPage({ page }: { page: Page }): ReactNode {
  const visit = useVisitOfRoute();
  const [drawn, setDrawn] = useState(visit);
  if (visit && visit !== drawn) setDrawn(visit);
  useEffect(() => {
    if (visit) return;
    const timer = setTimeout(() => setDrawn(undefined), LEAVING_MS);
    return () => clearTimeout(timer);
  }, [visit]);

  return <IonPage inert={!visit}>{drawn && <Refreshed key={drawn.id} page={page} />}</IonPage>;
}
