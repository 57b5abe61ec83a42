import { Download, FileCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useDataExport } from '../../hooks/account/use-account';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { toApiError } from '../../lib/api/api-error';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/Field';
import { Cell, Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ConfirmationForm } from './ConfirmationForm';

export function ExportPage(): ReactNode {
  const { back } = useNavigation();
  const { confirmation, download, isDelivered } = useDataExport();
  const [withPhotos, setWithPhotos] = useState(true);

  return (
    <Screen title="Your data" onBack={back}>
      {confirmation.isAsking ? (
        <ConfirmationForm confirmation={confirmation} />
      ) : (
        <>
          <Group
            title="What you get"
            note="The file holds your ID and licence numbers, so keep it somewhere safe. Photos make it much larger."
          >
            <Cell>
              One JSON file with your profile, vehicles, cards, trips and payments, and the
              insurer’s records about them.
            </Cell>
            <Checkbox checked={withPhotos} onChange={({ target }) => setWithPhotos(target.checked)}>
              Include my photos
            </Checkbox>
          </Group>
          {download.error && <Notice tone="problem" title={toApiError(download.error).message} />}
          {isDelivered && <Notice icon={FileCheck} title="Your file is ready" />}
          <Button
            look="filled"
            icon={Download}
            busy={download.isPending}
            onClick={() => download.mutate(withPhotos)}
          >
            Download
          </Button>
        </>
      )}
    </Screen>
  );
}
