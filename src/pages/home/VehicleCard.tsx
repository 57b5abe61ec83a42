import { memo, useId, type ReactNode } from 'react';
import { useDisplayedCover } from '../../hooks/use-cover';
import { useServices } from '../../hooks/use-services';
import { useSwitchOn } from '../../hooks/use-switch-on';
import type { Vehicle } from '../../lib/contract/vehicle';
import { vehicleName } from '../../lib/display/words';
import { Button } from '../../ui/Button';
import { CoverPanel, PanelDetails } from '../../ui/CoverPanel';
import { CoverSwitch } from '../../ui/CoverSwitch';
import { Notice } from '../../ui/Notice';
import { VehicleHeading } from '../../ui/VehicleHeading';
import { UploadProgress } from '../shared/UploadProgress';
import { OffDetails } from './OffDetails';
import { RunningDetails } from './RunningDetails';

interface Props {
  vehicle: Vehicle;
  rooted: boolean;
  onSwitchOn: (vehicleId: string) => void;
  onSwitchOff: (sessionId: string) => void;
}

function Card({ vehicle, rooted, onSwitchOn, onSwitchOff }: Props): ReactNode {
  const { cover } = useServices();
  const { shown, nowMs } = useDisplayedCover(vehicle);
  const switchOn = useSwitchOn(() => onSwitchOn(vehicle.id));
  const detailsId = useId();
  const name = vehicleName(vehicle);
  const canSwitchOn = shown.state === 'off' && !shown.blocker && !rooted;

  return (
    <CoverPanel
      state={shown.state}
      label={name}
      heading={<VehicleHeading type={vehicle.type} name={name} plate={vehicle.plate} />}
      control={
        <CoverSwitch
          label={`Cover for ${name}, ${vehicle.plate}`}
          on={shown.state === 'on'}
          disabled={shown.state !== 'on' && !canSwitchOn}
          busy={switchOn.connecting || shown.state === 'activating'}
          describedBy={detailsId}
          onPress={shown.state === 'on' ? () => onSwitchOff(shown.session.id) : switchOn.begin}
        />
      }
    >
      {shown.state === 'off' && (
        <PanelDetails id={detailsId}>
          <OffDetails
            vehicle={vehicle}
            off={shown}
            rooted={rooted}
            failure={switchOn.failure}
            onSwitchOff={onSwitchOff}
          />
        </PanelDetails>
      )}
      {shown.state === 'activating' && (
        <PanelDetails id={detailsId}>
          <UploadProgress fraction={shown.progress} />
        </PanelDetails>
      )}
      {shown.state === 'checking' && (
        <PanelDetails id={detailsId}>
          <Notice
            tone="waiting"
            title="Do not rely on cover yet"
            actions={
              <Button onClick={() => void cover.cancelActivation(shown.sessionId)}>
                Cancel activation
              </Button>
            }
          >
            Switching on was interrupted, and we are asking whether it went through. Cancel it, and
            nothing is charged.
          </Notice>
        </PanelDetails>
      )}
      {(shown.state === 'on' || shown.state === 'ending') && (
        <RunningDetails id={detailsId} running={shown} nowMs={nowMs} />
      )}
    </CoverPanel>
  );
}

/** Each refresh of Home brings new objects for the same vehicles, and a collector has dozens. */
export const VehicleCard = memo(Card, (before, now) =>
  (Object.keys(now) as (keyof Props)[]).every((key) =>
    key === 'vehicle'
      ? JSON.stringify(before.vehicle) === JSON.stringify(now.vehicle)
      : before[key] === now[key],
  ),
);
