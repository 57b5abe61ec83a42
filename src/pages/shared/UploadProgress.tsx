import type { ReactNode } from 'react';
import { uploadNote } from '../../lib/wording/progress';
import { Progress } from '../../ui/Progress';
import { Note } from '../../ui/Text';

interface Props {
  fraction: number;
  renewing?: boolean;
}

export function UploadProgress({ fraction, renewing }: Props): ReactNode {
  return (
    <>
      <Progress label="Photo upload" fraction={fraction} />
      <Note>{uploadNote(fraction, renewing)}</Note>
    </>
  );
}
