import { Plus } from 'lucide-react';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useCoverState, useHome } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useOpenSheet } from '../../hooks/cover/use-open-sheet';
import { useRooted } from '../../hooks/device/use-rooted';
import { useScreenfulFirst } from '../../hooks/interaction/use-screenful';
import { useSwitchOff } from '../../hooks/cover/use-switch-off';
import { useVisit } from '../../hooks/navigation/use-visit';
import type { Vehicle } from '../../lib/contract/vehicle';
import { countLostCover, hasCoverNotices } from '../../lib/cover/trip-updates';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ActivationSheet } from '../screens';
import { DebtNotice } from '../shared/DebtNotice';
import { OffConfirmation } from '../shared/OffConfirmation';
import { StaleNotice } from '../shared/StaleNotice';
import { StillOnNotices } from '../shared/StillOnNotices';
import { AccountNotices } from './AccountNotices';
import { CoverNotices } from './CoverNotices';
import { VehicleCard } from './VehicleCard';

export function HomePage(): ReactNode {
  const { vehicles, activeSessions, debts, deletionRequest } = useHome();
  const hasNotices = useCoverState(hasCoverNotices);
  const lostCount = useCoverState(countLostCover);
  const { open } = useNavigation();
  const rooted = useRooted();
  const { sheet, open: openSheet, close: closeSheet } = useOpenSheet();
  const switchOff = useSwitchOff();
  const [asking, setAsking] = useState<string | null>(null);
  /** The off whose receipt is about to open by itself, and so needs no notice. */
  const [awaited, setAwaited] = useState<string | null>(null);
  const content = useRef<HTMLIonContentElement>(null);

  const running = new Set(activeSessions.map(({ vehicleId }) => vehicleId));
  const rank = ({ id, status }: Vehicle) => (running.has(id) ? 0 : status === 'approved' ? 1 : 2);
  const ordered = [...vehicles].sort((first, second) => rank(first) - rank(second));
  // A covered vehicle's card is twice as tall.
  const drawn = useScreenfulFirst(running.size > 1 ? 3 : 5);
  const sheetVehicle = vehicles.find(({ id }) => id === sheet?.photos.vehicleId);

  // Running cover and unpaid trips are at the top, where the rider must find them.
  // A tab comes into view with the next frame, and cannot be scrolled before.
  const toTop = () => void requestAnimationFrame(() => void content.current?.scrollToTop());
  const { showing } = useVisit({
    onReturn() {
      if (running.size > 0 || debts.length > 0 || hasNotices) toTop();
    },
  });
  useEffect(() => {
    if (running.size > 0 || lostCount > 0) toTop();
  }, [running.size, lostCount]);

  // A browser's Back button changes the page under a sheet or a question, which must go with it.
  if (!showing && asking) setAsking(null);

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

  const cards = ordered
    .slice(0, drawn)
    .map((vehicle) => (
      <VehicleCard
        key={vehicle.id}
        vehicle={vehicle}
        rooted={rooted}
        underSheet={vehicle === sheetVehicle}
        onSwitchOn={openSheet}
        onSwitchOff={setAsking}
      />
    ));

  return (
    <Screen title="Home" contentRef={content}>
      <StaleNotice />
      {hasNotices && <StillOnNotices onSwitchOff={setAsking} />}
      {hasNotices && <CoverNotices urgent awaitedReceiptId={awaited} onSwitchOff={setAsking} />}
      <DebtNotice />
      {[
        ...cards.slice(0, running.size),
        // Below running cover, or a few of these would push its switch out of sight.
        hasNotices && (
          <CoverNotices
            key="cover"
            urgent={false}
            awaitedReceiptId={awaited}
            onSwitchOff={setAsking}
          />
        ),
        <AccountNotices key="account" rooted={rooted} />,
        ...cards.slice(running.size),
      ]}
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
      {showing && sheet && sheetVehicle && (
        <ActivationSheet
          vehicle={sheetVehicle}
          sheet={sheet}
          rooted={rooted}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
