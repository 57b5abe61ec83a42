import { WifiOff } from 'lucide-react';
import { memo, useId, type ReactNode } from 'react';
import { useDisplayedCover } from '../../hooks/cover/use-cover';
import { useSwitchOn } from '../../hooks/cover/use-switch-on';
import { useSoughtSwitch } from '../../hooks/vehicles/use-sought-switch';
import type { Vehicle } from '../../lib/contract/vehicle';
import { connectionNotice } from '../../lib/wording/failure';
import { formatRates, quoteOf } from '../../lib/display/quote';
import { vehicleName } from '../../lib/display/words';
import { CoverPanel, PanelDetails } from '../../ui/CoverPanel';
import { CoverSwitch } from '../../ui/CoverSwitch';
import { Notice } from '../../ui/Notice';
import { VehicleHeading } from '../../ui/VehicleHeading';
import { UploadProgress } from '../shared/UploadProgress';
import { RunningDetails } from './RunningDetails';
import { VehicleNotices } from './VehicleNotices';

interface Props {
  vehicle: Vehicle;
  rooted: boolean;
  /** Its Activation sheet is open, and says the same things. */
  underSheet: boolean;
  onSwitchOn: (vehicleId: string) => void;
  onSwitchOff: (sessionId: string) => void;
}

function Card({ vehicle, rooted, underSheet, onSwitchOn, onSwitchOff }: Props): ReactNode {
  const { shown, notices, nowMs } = useDisplayedCover(vehicle);
  const switchOn = useSwitchOn(() => onSwitchOn(vehicle.id));
  const switchRef = useSoughtSwitch(vehicle.id);
  const detailsId = useId();
  const name = vehicleName(vehicle);
  const canSwitchOn = shown.state === 'off' && !shown.blocker && !rooted;
  const quote = quoteOf(vehicle);
  const connection = switchOn.trouble && connectionNotice(shown, switchOn.trouble);
  const beside = (
    <>
      {connection && <Notice {...connection} icon={WifiOff} />}
      {notices.length > 0 && !underSheet && (
        <VehicleNotices
          vehicleId={vehicle.id}
          notices={notices}
          renew={shown.state === 'on' && !rooted ? switchOn : null}
          onSwitchOff={onSwitchOff}
        />
      )}
    </>
  );

  return (
    <CoverPanel
      state={shown.state}
      label={name}
      heading={<VehicleHeading type={vehicle.type} of={vehicle} />}
      control={
        <CoverSwitch
          ref={switchRef}
          label={`Cover for ${name}, ${vehicle.plate}`}
          on={shown.state === 'on'}
          disabled={shown.state !== 'on' && !canSwitchOn}
          busy={(switchOn.connecting && shown.state === 'off') || shown.state === 'activating'}
          describedBy={detailsId}
          onPress={shown.state === 'on' ? () => onSwitchOff(shown.session.id) : switchOn.begin}
        />
      }
    >
      {shown.state === 'on' || shown.state === 'ending' ? (
        <RunningDetails id={detailsId} running={shown} nowMs={nowMs}>
          {beside}
        </RunningDetails>
      ) : (
        <PanelDetails id={detailsId}>
          {shown.state === 'off' && quote && <p>{formatRates(quote)}</p>}
          {shown.state === 'off' && !shown.blocker && rooted && (
            <p>Cover cannot be switched on from this phone.</p>
          )}
          {shown.state === 'activating' && <UploadProgress fraction={shown.progress} />}
          {beside}
        </PanelDetails>
      )}
    </CoverPanel>
  );
}

/** Each refresh of Home brings new objects for the same vehicles, and a collector has dozens. */
export const VehicleCard = memo(Card, (before, now) =>
  (Object.keys(now) as (keyof Props)[]).every(
    (key) =>
      before[key] === now[key] ||
      (key === 'vehicle' && JSON.stringify(before.vehicle) === JSON.stringify(now.vehicle)),
  ),
);
