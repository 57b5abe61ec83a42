import { Phone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useCoverState, useDisplayedCover, useHome, useVehicle } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import type { Vehicle } from '../../lib/contract/vehicle';
import { lostCoverNotices } from '../../lib/wording/home';
import { PROOF_NOTE, proofOf } from '../../lib/wording/proof';
import { formatSumInsured } from '../../lib/display/quote';
import { vehicleName } from '../../lib/display/words';
import { referenceOf } from '../../lib/domain/session';
import { CallClaims } from '../../ui/Button';
import { CoverPanel, PanelDetails } from '../../ui/CoverPanel';
import { Fact, Group, LinkRow } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { TermsList } from '../../ui/TermsList';
import { VehicleHeading } from '../../ui/VehicleHeading';
import { VehicleGone } from '../shared/VehicleGone';

function Proof({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { insurer, terms } = useHome();
  const state = useCoverState((current) => current);
  const { open } = useNavigation();
  const { shown, notices: beside } = useDisplayedCover(vehicle);
  const on = shown.state === 'on' ? shown : null;
  const { line, notices, times } = proofOf(shown, beside);
  // What is insured is the vehicle as it was when cover started.
  const insured = on?.session ?? vehicle;
  const summary = terms.find(({ version }) => version === on?.session.termsVersion);
  const name = vehicleName(insured);

  return (
    <>
      <CoverPanel
        state={shown.state}
        label={name}
        heading={<VehicleHeading type={vehicle.type} of={insured} />}
      >
        <PanelDetails>
          {line && <p>{line}</p>}
          {[...notices, ...lostCoverNotices(state, vehicle.id)].map((each) => (
            <Notice key={`${each.kind} ${each.sessionId}`} {...each} />
          ))}
        </PanelDetails>
      </CoverPanel>
      {insurer.claimsPhone && <CallClaims phone={insurer.claimsPhone} icon={Phone} />}
      {on && (
        <Group note={PROOF_NOTE}>
          <Fact label="Holder">{on.session.holderName}</Fact>
          <Fact label="Insurer">{insurer.name}</Fact>
          <Fact label="Reference">{referenceOf(on.session.id)}</Fact>
          <Fact label="Frame number">{on.session.vin}</Fact>
          <Fact label="Sum insured">{formatSumInsured(on.session)}</Fact>
          {times.map(([label, time]) => (
            <Fact key={label} label={label}>
              {time}
            </Fact>
          ))}
        </Group>
      )}
      {on && (
        <Group>
          <LinkRow onClick={() => open('certificate', on.session.id)}>Certificate of cover</LinkRow>
        </Group>
      )}
      {summary && (
        <Group title="What the cover includes" note={`Terms version ${summary.version}`}>
          <TermsList {...summary} />
        </Group>
      )}
    </>
  );
}

/** Drawn from the stored Home alone, so it needs no signal. */
export function ProofPage({ id }: { id: string }): ReactNode {
  const vehicle = useVehicle(id);
  return (
    <Screen title="Proof of cover" onBack={useNavigation().back}>
      {vehicle ? <Proof vehicle={vehicle} /> : <VehicleGone />}
    </Screen>
  );
}
