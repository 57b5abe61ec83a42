import { Camera, ImageUp, Undo2 } from 'lucide-react';
import { useId, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { DocumentPhoto as PhotoChoice } from '../../hooks/vehicles/use-document-photo';
import type { VehicleSubmission, VehicleValues } from '../../lib/forms/vehicle-form';
import { FieldError } from '../../ui/Field';
import { ActionRow, Group } from '../../ui/Group';
import { Spinner } from '../../ui/Spinner';
import { DocumentPhoto, StoredDocument } from '../shared/StoredDocument';
import styles from './VehicleForm.module.css';

interface Props {
  control: Control<VehicleValues, unknown, VehicleSubmission | null>;
  photo: PhotoChoice;
  storedUrl?: string;
}

export function RegistrationField({ control, photo, storedUrl }: Props): ReactNode {
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control, name: 'registrationPhoto' });
  const errorId = useId();
  const error = photo.problem ?? fieldState.error?.message;

  return (
    <Group
      title="Registration document"
      note="Lay it flat, with all of its text readable. For a PDF, use a screenshot."
    >
      {value ? <DocumentPhoto jpeg={value} /> : storedUrl && <StoredDocument url={storedUrl} />}
      {photo.take && (
        <ActionRow icon={Camera} onClick={photo.take}>
          Take a photo
        </ActionRow>
      )}
      <div className={styles.upload}>
        <label>
          {photo.preparing ? <Spinner /> : <ImageUp />}
          {value || storedUrl ? 'Replace registration photo' : 'Choose registration photo'}
          <input
            ref={ref}
            type="file"
            // Some computers do not count HEIC as an image.
            accept="image/*,.heic,.heif"
            aria-describedby={error && errorId}
            onChange={({ target }) => {
              const file = target.files?.[0];
              if (file) photo.choose(file);
              // Or choosing the same file again would do nothing.
              target.value = '';
            }}
          />
        </label>
        <FieldError id={errorId}>{error}</FieldError>
      </div>
      {photo.problem && (value || storedUrl) && (
        <ActionRow icon={Undo2} onClick={photo.dismissProblem}>
          Keep the earlier photo
        </ActionRow>
      )}
    </Group>
  );
}
