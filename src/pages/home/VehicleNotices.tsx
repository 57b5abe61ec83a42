import { ShieldCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useCoverState } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useServices } from '../../hooks/use-services';
import type { SwitchOn } from '../../hooks/cover/use-switch-on';
import { COVER_BUTTONS, type CoverDeed } from '../../lib/wording/buttons';
import { CANCEL_RENEWAL_QUESTION } from '../../lib/wording/off';
import type { VehicleNotice } from '../../lib/wording/vehicle';
import type { Destination } from '../../lib/navigation/paths';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { Notice } from '../../ui/Notice';

type Action = [label: string, act: () => unknown];

interface Props {
  vehicleId: string;
  notices: VehicleNotice[];
  /** Null unless cover is running and this phone could renew it. */
  renew: SwitchOn | null;
  onSwitchOff: (sessionId: string) => void;
}

/** What is said beside a switch, with what the rider can do about each. */
export function VehicleNotices({ vehicleId, notices, renew, onSwitchOff }: Props): ReactNode {
  const { cover } = useServices();
  const { open } = useNavigation();
  const [cancelling, setCancelling] = useState<string | null>(null);
  const isPaying = useCoverState(({ home }) => home?.debts.every(({ retrying }) => retrying));
  const go = (label: string, ...to: Destination): Action[] => [[label, () => open(...to)]];

  function actionsFor({ kind, sessionId = '' }: VehicleNotice): Action[] {
    const deeds: Record<CoverDeed, (() => unknown) | undefined> = {
      switch_off: () => onSwitchOff(sessionId),
      keep: () => cover.keepActivation(sessionId),
      cancel_activation: () => cover.cancelActivation(sessionId),
      cancel_renewal: () => setCancelling(sessionId),
      renew: renew?.begin,
    };
    switch (kind) {
      case 'vehicle_rejected':
      case 'vehicle_suspended':
        return go('See why', 'vehicle', vehicleId);
      case 'profile_incomplete':
      case 'licence_expired':
        return go('Edit profile', 'profile');
      case 'payment_declined':
        return isPaying ? [] : go('Update card', 'add-card');
      case 'card_required':
        return go('Add card', 'add-card');
      default:
        return (COVER_BUTTONS[kind] ?? []).flatMap(([label, deed]): Action[] =>
          deeds[deed] ? [[label, deeds[deed]]] : [],
        );
    }
  }

  return (
    <>
      {notices.map((notice) => {
        const buttons = actionsFor(notice).map(([label, act]) => (
          <Button
            key={label}
            busy={act === renew?.begin && renew.connecting}
            onClick={() => void act()}
          >
            {label}
          </Button>
        ));
        return (
          <Notice
            key={notice.kind}
            {...notice}
            icon={notice.kind === 'renewal_booked' ? ShieldCheck : undefined}
            actions={buttons.length > 0 && buttons}
          />
        );
      })}
      {notices.some(
        ({ kind, sessionId }) => kind === 'renewal_booked' && sessionId === cancelling,
      ) && (
        <Confirm
          title="Cancel the renewal?"
          message={CANCEL_RENEWAL_QUESTION}
          confirmLabel="Cancel renewal"
          cancelLabel="Keep it"
          onConfirm={() => void cover.cancelRenewal(cancelling ?? '')}
          onClose={() => setCancelling(null)}
        />
      )}
    </>
  );
}
