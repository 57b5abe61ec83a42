import type { ReactNode } from 'react';
import { Progress } from '../../ui/Progress';
import { Note } from '../../ui/Text';

export function UploadProgress({ fraction }: { fraction: number }): ReactNode {
  const stage =
    fraction < 1 ? `Sending your photos: ${Math.round(fraction * 100)}%.` : 'Confirming.';
  return (
    <>
      <Progress label="Photo upload" fraction={fraction} />
      <Note>{stage} Cover has not started yet.</Note>
    </>
  );
}
