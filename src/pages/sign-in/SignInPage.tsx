import { useState, type ReactNode } from 'react';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { useSignIn } from '../../hooks/account/use-sign-in';
import { Screen } from '../../ui/Screen';
import { Lead } from '../../ui/Text';
import { Garage } from '../../ui/VehicleDrawing';
import { CodeForm } from '../shared/CodeForm';
import { EmailForm } from '../shared/EmailForm';
import { RunningCover } from '../shared/RunningCover';
import { InsurerLinks } from './InsurerLinks';
import styles from './SignInPage.module.css';
import { WhySignedOut } from './WhySignedOut';

export function SignInPage(): ReactNode {
  const { sentTo, requestCode, verify, startOver } = useSignIn();
  const [lastTried, setLastTried] = useState('');
  function changeEmail(): void {
    setLastTried(sentTo ?? '');
    startOver();
  }
  useBackButton('screen', sentTo ? changeEmail : null);

  return (
    <Screen title="Sign in">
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
  );
}
