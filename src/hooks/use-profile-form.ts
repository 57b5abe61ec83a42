import type { Profile } from '../lib/contract/account';
import type { ProfileInput } from '../lib/contract/profile-input';
import { profileValues, readProfile, type ProfileValues } from '../lib/forms/profile-form';
import { useSaveProfile } from './use-changes';
import { useToday } from './use-cover';
import { useKeptForm, type KeptForm } from './use-kept-form';

export type ProfileFormState = KeptForm<ProfileValues, ProfileInput>;

export function useProfileForm(profile: Profile | null, onSaved: () => void): ProfileFormState {
  const today = useToday();
  return useKeptForm({
    initial: profileValues(profile),
    read: (values) => readProfile(values, today),
    save: useSaveProfile().mutateAsync,
    onSaved,
  });
}
