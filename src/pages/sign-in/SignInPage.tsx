import { useState, type ReactNode } from 'react';
import { useBackButton } from '../../hooks/use-back-button';
import { useCoverState } from '../../hooks/use-cover';
import { useServices } from '../../hooks/use-services';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Lead } from '../../ui/Text';
import { Garage } from '../../ui/VehicleDrawing';
import { DeletionNotice } from '../shared/DeletionNotice';
import { RunningCover } from '../shared/RunningCover';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import styles from './SignInPage.module.css';

export function SignInPage(): ReactNode {
  // A refused poll can sign the rider out just before the reply to their deletion request arrives.
  const reason = useCoverState(useServices().signOutReason);
  const [email, setEmail] = useState('');
  const [sent, setSent] = useState(false);
  const changeEmail = () => setSent(false);
  useBackButton('screen', sent ? changeEmail : null);

  return (
    <Screen title="Sign in">
      <RunningCover />
      {sent ? (
        <CodeForm email={email} onChangeEmail={changeEmail} />
      ) : (
        <>
          {reason?.kind === 'deletion' && <DeletionNotice request={reason.request} />}
          {reason?.kind === 'forced' && <Notice title="You have been signed out" />}
          <div className={styles.brand}>
            <Garage />
            <h2>Pay Per Use Vehicle</h2>
            <Lead>Insurance for fine motorcycles and classic cars. Pay only while it is on.</Lead>
          </div>
          <EmailForm
            initial={email}
            onSent={(address) => {
              setEmail(address);
              setSent(true);
            }}
          />
        </>
      )}
    </Screen>
  );
}
