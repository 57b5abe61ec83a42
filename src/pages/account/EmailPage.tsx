import { MailCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useHome } from '../../hooks/cover/use-cover';
import { useEmailChange } from '../../hooks/account/use-email-change';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { Button } from '../../ui/Button';
import { Fact, Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { CodeForm } from '../shared/CodeForm';
import { EmailForm } from '../shared/EmailForm';
import { FormScreen } from '../shared/FormScreen';
import { ConfirmationForm } from './ConfirmationForm';

export function EmailPage(): ReactNode {
  const { user } = useHome();
  const { back } = useNavigation();
  const { confirmation, address, isSent, refusal, changedTo, requestCode, verify, startOver } =
    useEmailChange();
  const [hasText, setHasText] = useState(false);

  function step(): ReactNode {
    if (changedTo) {
      return (
        <>
          <Notice icon={MailCheck} title="Your address has been changed">
            Our e-mails now go to <bdi>{changedTo}</bdi>.
          </Notice>
          <Button look="filled" onClick={back}>
            Done
          </Button>
        </>
      );
    }
    if (confirmation.isAsking) return <ConfirmationForm confirmation={confirmation} />;
    if (isSent) {
      return (
        <CodeForm
          email={address}
          submitLabel="Change address"
          cancelLabel="Use another address"
          onSubmit={verify}
          onResend={() => requestCode(address)}
          onCancel={startOver}
        />
      );
    }
    return (
      <>
        <Group>
          <Fact label="Present address">{user.email}</Fact>
        </Group>
        <EmailForm
          label="New e-mail"
          note="We send a code to the new address, and tell the present one once it has been changed."
          initial={address}
          refusal={refusal}
          onSubmit={requestCode}
          onTyped={setHasText}
        />
      </>
    );
  }

  return (
    <FormScreen title="Change e-mail" stage={hasText && !isSent && !changedTo ? 'edited' : 'clean'}>
      {step()}
    </FormScreen>
  );
}
