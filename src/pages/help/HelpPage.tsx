import type { ReactNode } from 'react';
import { useHome } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { APP_VERSION } from '../../lib/contract/app-version';
import { CallButton } from '../../ui/Button';
import { Cell, Fact, Group } from '../../ui/Group';
import { Screen } from '../../ui/Screen';
import { PrivacyNoticeRow, SupportRows } from '../shared/InsurerRows';
import { CurrentTerms } from './CurrentTerms';
import styles from './HelpPage.module.css';

/** Drawn from what the phone has kept, so that it works at the roadside with no signal. */
export function HelpPage(): ReactNode {
  const { insurer, terms } = useHome();
  const { back } = useNavigation();
  const { claimsPhone, accidentSteps } = insurer;
  const current = terms.find(({ version }) => version === insurer.termsVersion);

  return (
    <Screen title="Help" onBack={back}>
      {claimsPhone && (
        <CallButton phone={claimsPhone}>
          <span>
            Call claims: <bdi dir="ltr">{claimsPhone}</bdi>
          </span>
        </CallButton>
      )}
      <Group title="Support">
        <SupportRows insurer={insurer} />
        {!insurer.supportPhone && !insurer.supportEmail && (
          <Cell>
            The insurer has listed no support contact here. Look in your policy documents.
          </Cell>
        )}
      </Group>
      {accidentSteps.length > 0 && (
        <Group title="After an accident">
          <Cell>
            <ol className={styles.steps}>
              {accidentSteps.map((step, index) => (
                <li key={index}>
                  <bdi>{step}</bdi>
                </li>
              ))}
            </ol>
          </Cell>
        </Group>
      )}
      {current && <CurrentTerms summary={current} />}
      <Group title="About">
        <Fact label="Insurer">{insurer.name}</Fact>
        <Fact label="App version">{APP_VERSION}</Fact>
        <PrivacyNoticeRow insurer={insurer} />
      </Group>
    </Screen>
  );
}
