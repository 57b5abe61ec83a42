import { Plus } from 'lucide-react';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useActivating } from '../../hooks/use-activating';
import { useHome } from '../../hooks/use-cover';
import { useNavigation } from '../../hooks/use-navigation';
import { useRooted } from '../../hooks/use-rooted';
import { useSwitchOff } from '../../hooks/use-switch-off';
import { useIsShowing } from '../../hooks/use-view';
import type { Vehicle } from '../../lib/contract/vehicle';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ActivationSheet } from '../screens';
import { OffConfirmation } from '../shared/OffConfirmation';
import { HomeNotices } from './HomeNotices';
import { VehicleCard } from './VehicleCard';

export function HomePage(): ReactNode {
  const { vehicles, activeSessions, deletionRequest } = useHome();
  const { open } = useNavigation();
  const rooted = useRooted();
  const activating = useActivating();
  const switchOff = useSwitchOff();
  const [asking, setAsking] = useState<string | null>(null);
  /** The off whose receipt is about to open by itself, and so needs no notice. */
  const [awaited, setAwaited] = useState<string | null>(null);
  const content = useRef<HTMLIonContentElement>(null);

  // A browser's Back button changes the page under a sheet or a question, which must go with it.
  const showing = useIsShowing();
  if (!showing && asking) setAsking(null);

  const running = new Set(activeSessions.map(({ vehicleId }) => vehicleId));
  const rank = ({ id, status }: Vehicle) => (running.has(id) ? 0 : status === 'approved' ? 1 : 2);
  const ordered = [...vehicles].sort((first, second) => rank(first) - rank(second));
  const sheetVehicle = vehicles.find(({ id }) => id === activating.draft?.vehicleId);

  // A vehicle moves to the top as its cover starts, and the rider must see it there.
  const started = sheetVehicle !== undefined && running.has(sheetVehicle.id);
  useEffect(() => {
    if (started) void content.current?.scrollToTop();
  }, [started]);

  const attendingTo = useRef<string>(null);
  useEffect(() => {
    attendingTo.current = asking ?? sheetVehicle?.id ?? null;
  });

  async function end(sessionId: string): Promise<void> {
    setAwaited(sessionId);
    const ended = await switchOff(sessionId);
    // Not under a sheet or a question that the rider has opened while waiting.
    const { current: other } = attendingTo;
    if (ended && (other === null || other === sessionId)) open('receipt', sessionId);
    setAwaited(null);
  }

  return (
    <Screen title="Home" contentRef={content}>
      <HomeNotices rooted={rooted} awaitedReceiptId={awaited} />
      {ordered.map((vehicle) => (
        <VehicleCard
          key={vehicle.id}
          vehicle={vehicle}
          rooted={rooted}
          onSwitchOn={activating.open}
          onSwitchOff={setAsking}
        />
      ))}
      {vehicles.length === 0 && !deletionRequest && (
        <EmptyState
          title="Add your first vehicle"
          action={
            <Button look="filled" icon={Plus} onClick={() => open('add-vehicle')}>
              Add vehicle
            </Button>
          }
        >
          Once the insurer has approved it, you switch its cover on and off here.
        </EmptyState>
      )}
      {asking && (
        <OffConfirmation
          key={asking}
          sessionId={asking}
          onConfirm={() => void end(asking)}
          onClose={() => setAsking(null)}
        />
      )}
      {showing && activating.draft && sheetVehicle && (
        <ActivationSheet
          vehicle={sheetVehicle}
          draft={activating.draft}
          rooted={rooted}
          onClose={activating.close}
        />
      )}
    </Screen>
  );
}
