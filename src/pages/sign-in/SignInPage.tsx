import { useState, type ReactNode } from 'react';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { usePublicHelp } from '../../hooks/account/use-public-help';
import { useSignIn } from '../../hooks/account/use-sign-in';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Lead } from '../../ui/Text';
import { Garage } from '../../ui/VehicleDrawing';
import { CodeForm } from '../shared/CodeForm';
import { EmailForm } from '../shared/EmailForm';
import { RunningCover } from '../shared/RunningCover';
import { WithHelp } from '../shared/WithHelp';
import { InsurerLinks } from './InsurerLinks';
import styles from './SignInPage.module.css';
import { WhySignedOut } from './WhySignedOut';

export function SignInPage(): ReactNode {
  const { sentTo, requestCode, verify, startOver } = useSignIn();
  const help = usePublicHelp();
  const [lastTried, setLastTried] = useState('');
  function changeEmail(): void {
    setLastTried(sentTo ?? '');
    startOver();
  }
  useBackButton('screen', sentTo && !help.isOpen ? changeEmail : null);

  return (
    <WithHelp help={help}>
      <Screen title="Sign in" action={<Button onClick={help.open}>Help</Button>}>
        <RunningCover />
        {sentTo ? (
          <CodeForm
            email={sentTo}
            submitLabel="Sign in"
            cancelLabel="Use another address"
            onSubmit={verify}
            onResend={() => requestCode(sentTo)}
            onCancel={changeEmail}
          />
        ) : (
          <>
            <WhySignedOut />
            <div className={styles.brand}>
              <Garage />
              <h2>Pay Per Use Vehicle</h2>
              <Lead>Insurance for fine motorcycles and classic cars. Pay only while it is on.</Lead>
            </div>
            <EmailForm
              label="E-mail"
              note="New here? The same code creates your account."
              initial={lastTried}
              onSubmit={requestCode}
            />
          </>
        )}
        <InsurerLinks isAwaitingCode={sentTo !== null} />
      </Screen>
    </WithHelp>
  );
}
