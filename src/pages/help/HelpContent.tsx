import { ExternalLink } from 'lucide-react';
import type { ReactNode } from 'react';
import { LICENCES_URL } from '../../hooks/account/use-insurer-help';
import { APP_VERSION } from '../../lib/domain/app-version';
import type { InsurerHelp } from '../../lib/contract/insurer';
import { CallClaims } from '../../ui/Button';
import { Cell, Fact, Group } from '../../ui/Group';
import { OutsideRow } from '../../ui/OutsideRow';
import { PrivacyNoticeRow, SupportRows } from '../shared/InsurerRows';
import styles from './HelpContent.module.css';
import { HowToDelete } from './HowToDelete';

interface Props {
  insurer: InsurerHelp;
  terms?: ReactNode;
}

export function HelpContent({ insurer, terms }: Props): ReactNode {
  const { claimsPhone, accidentSteps } = insurer;
  return (
    <>
      {claimsPhone && <CallClaims phone={claimsPhone} />}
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
      {terms}
      <HowToDelete insurer={insurer} />
      <Group title="About">
        <Fact label="Insurer">{insurer.name}</Fact>
        <Fact label="App version">{APP_VERSION}</Fact>
        <PrivacyNoticeRow insurer={insurer} />
        <OutsideRow icon={ExternalLink} href={LICENCES_URL} detail="Needs a connection">
          Open-source licences
        </OutsideRow>
      </Group>
    </>
  );
}
