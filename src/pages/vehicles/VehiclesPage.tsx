import { Plus } from 'lucide-react';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useHome } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useServices } from '../../hooks/use-services';
import { useVisit } from '../../hooks/navigation/use-visit';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Refresher } from '../../ui/Refresher';
import { Screen } from '../../ui/Screen';
import { DeletionNotice } from '../shared/DeletionNotice';
import { StaleNotice } from '../shared/StaleNotice';
import { VehicleList } from './VehicleList';

export function VehiclesPage(): ReactNode {
  const { cover } = useServices();
  const { vehicles, deletionRequest } = useHome();
  const { open } = useNavigation();
  // A new vehicle comes first, so the search is cleared for it and the list goes to its top.
  const [[count, additions], setSeen] = useState([vehicles.length, 0] as [number, number]);
  if (count !== vehicles.length) {
    setSeen([vehicles.length, additions + Number(vehicles.length > count)]);
  }
  const content = useRef<HTMLIonContentElement>(null);
  const scrolledFor = useRef(0);
  const { showing } = useVisit();
  useEffect(() => {
    if (!showing || scrolledFor.current === additions) return;
    scrolledFor.current = additions;
    // A tab comes into view with the next frame, and cannot be scrolled before.
    requestAnimationFrame(() => void content.current?.scrollToTop());
  }, [showing, additions]);

  const add = (look: 'filled' | 'plain'): ReactNode =>
    !deletionRequest && (
      <Button look={look} icon={Plus} onClick={() => open('add-vehicle')}>
        Add vehicle
      </Button>
    );

  return (
    <Screen
      title="Vehicles"
      contentRef={content}
      action={vehicles.length > 0 && add('plain')}
      refresher={<Refresher onRefresh={() => cover.refresh()} />}
    >
      <StaleNotice />
      {deletionRequest && <DeletionNotice request={deletionRequest} />}
      {vehicles.length === 0 ? (
        <EmptyState title="No vehicles yet" action={add('filled')}>
          We cover high-end motorcycles and classic cars. Add one with its registration document.
        </EmptyState>
      ) : (
        <VehicleList key={additions} vehicles={vehicles} />
      )}
    </Screen>
  );
}
