import { useQueryClient } from '@tanstack/react-query';
import type { Profile } from '../../lib/contract/account';
import {
  profileValues,
  readProfile,
  type ProfileSubmission,
  type ProfileValues,
} from '../../lib/forms/profile-form';
import { hasAll } from '../../lib/forms/reading';
import { useWrite } from '../requests/use-write';
import { useToday } from '../cover/use-cover';
import { useKeptForm, type KeptForm } from '../interaction/use-kept-form';

export type ProfileFormState = KeptForm<ProfileValues, ProfileSubmission>;

export function useProfileForm(profile: Profile | null, onSaved: () => void): ProfileFormState {
  const today = useToday();
  const queries = useQueryClient();
  const save = useWrite({
    async call(api, { kind, details }: ProfileSubmission) {
      const saved = await (kind === 'first'
        ? api.saveProfile(details)
        : api.changeProfile(details));
      queries.setQueryData(['profile'], saved);
    },
    invalidates: ['profile', 'home'],
    wasMade(_home, { details }) {
      const { data, error } = queries.getQueryState<Profile | null>(['profile']) ?? {};
      return !error && hasAll(data, details);
    },
  });
  return useKeptForm({
    saved: profileValues(profile),
    read: (values, changed) => readProfile(values, today, profile ? changed : undefined),
    save,
    onSaved,
    subject: 'Your profile',
  });
}
