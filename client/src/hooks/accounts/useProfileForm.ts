import { fieldErrors, ProfileFields, refusals } from '@tds/contract';
import { useState } from 'react';
import { choosePhoto } from '@/services/accounts/photo';
import { useIntent } from '../intents/useIntent';
import { useMe } from './useMe';

export interface ProfileForm {
  values: ProfileFields;
  /** A new photo stays on the phone until the form is saved. */
  photoUrl: string | null;
  errors: Record<string, string>;
  /** Why the last save did not go through, for showing beside the button. */
  failure?: string;
  changed: boolean;
  saving: boolean;
  set(changes: Partial<ProfileFields>): void;
  pickPhoto(): void;
  removePhoto(): void;
  save(): void;
}

export function useProfileForm(): ProfileForm {
  const me = useMe();
  const [edits, setEdits] = useState<Partial<ProfileFields>>({});
  const [photo, setPhoto] = useState<{ uri: string | null } | 'unreadable'>();
  const [tried, setTried] = useState(false);
  const [saving, uploading] = [useIntent('saveProfile', { inPlace: true }), useIntent('setPhoto', { inPlace: true })];

  const values = {
    displayName: me.displayName,
    bio: me.bio,
    interests: me.interests,
    truckType: me.truckType,
    ...edits,
  };
  const parsed = ProfileFields.safeParse(values);
  const errors = { ...saving.error?.fields, ...(tried && parsed.error && fieldErrors(parsed.error)) };
  // Only what the driver has changed, or a save would undo what a moderator or another device has done since.
  const changes = (Object.keys(edits) as (keyof ProfileFields)[])
    .map((name) => [name, (parsed.data ?? values)[name]] as const)
    .filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(me[name]));
  const newPhoto = photo === 'unreadable' ? undefined : photo;

  function saveFields(): void {
    setPhoto(undefined);
    const input = { ...Object.fromEntries(changes), isFirst: !me.profileComplete };
    saving.ask(input, () => setEdits((latest) => (latest === edits ? {} : latest)));
  }

  return {
    values,
    errors,
    photoUrl: newPhoto ? newPhoto.uri : me.photoUrl,
    failure:
      photo === 'unreadable'
        ? refusals.photo_unreadable[1]
        : (Object.values(errors)[0] ?? (uploading.error ?? saving.error)?.message),
    changed: changes.length > 0 || newPhoto !== undefined,
    saving: saving.busy || uploading.busy,
    set: (more) => setEdits((before) => ({ ...before, ...more })),
    pickPhoto: () =>
      void choosePhoto().then(
        (uri) => uri && setPhoto({ uri }),
        () => setPhoto('unreadable'),
      ),
    removePhoto: () => setPhoto(me.photoUrl ? { uri: null } : undefined),
    save() {
      setTried(true);
      if (!parsed.success) return;
      // The photo goes first, since a first profile's last field takes the driver on to the next screen.
      if (newPhoto) uploading.ask(newPhoto, saveFields);
      else saveFields();
    },
  };
}
