import type { ReactNode } from 'react';
import { Progress } from '../../ui/Progress';
import { Note } from '../../ui/Text';

interface Props {
  fraction: number;
  renewing?: boolean;
}

export function UploadProgress({ fraction, renewing }: Props): ReactNode {
  const stage =
    fraction < 1 ? `Sending your photos: ${Math.round(fraction * 100)}%.` : 'Confirming.';
  return (
    <>
      <Progress label="Photo upload" fraction={fraction} />
      <Note>{`${stage} Cover has not ${renewing ? 'been renewed' : 'started'} yet.`}</Note>
    </>
  );
}
