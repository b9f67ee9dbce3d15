import { fieldErrors, ProfileFields } from '@tds/contract';
import { useState } from 'react';
import { useChangeMe, useMe } from './useMe';

export interface ProfileForm {
  values: ProfileFields;
  errors: Record<string, string>;
  /** Why the last save did not go through, for showing beside the button. */
  failure?: string;
  changed: boolean;
  saving: boolean;
  set(changes: Partial<ProfileFields>): void;
  save(): void;
}

export function useProfileForm(onSaved?: () => void): ProfileForm {
  const { displayName, bio, interests, truckType } = useMe();
  const stored = { displayName, bio, interests, truckType };
  const [edits, setEdits] = useState<Partial<ProfileFields>>({});
  const [tried, setTried] = useState(false);
  const change = useChangeMe();
  const values = { ...stored, ...edits };
  const parsed = ProfileFields.safeParse(values);
  const errors = tried && parsed.error ? fieldErrors(parsed.error) : {};
  return {
    values,
    errors,
    failure: Object.values(errors)[0] ?? change.error?.message,
    changed: JSON.stringify(parsed.data ?? values) !== JSON.stringify(stored),
    saving: change.isPending,
    set: (changes) => setEdits((before) => ({ ...before, ...changes })),
    save() {
      setTried(true);
      if (parsed.success) change.mutate(parsed.data, { onSuccess: onSaved });
    },
  };
}
