import { BIO_LENGTH, INTEREST_COUNT, NAME_LENGTH, TRUCK_TYPES } from '@tds/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Announce } from '@/components/shared/Announce';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Chip, ChipGroup } from '@/components/shared/Chip';
import { Field } from '@/components/shared/Field';
import { Page, Scroll, type PageProps } from '@/components/shared/Page';
import type { ProfileForm } from '@/hooks/accounts/useProfileForm';
import { InterestPicker } from './InterestPicker';
import { PhotoPicker } from './PhotoPicker';

interface Props extends Omit<PageProps, 'children' | 'footer'> {
  form: ProfileForm;
  progress?: ReactNode;
}

export function ProfileEditor({ form, progress, ...page }: Props): ReactElement {
  const { t } = useTranslation();
  const { values, errors, set } = form;
  const { interests, truckType } = values;
  const footer = (
    <>
      {interests.length >= INTEREST_COUNT.max && (
        <Announce kind="caption" tone="muted" maxFontSizeMultiplier={1.3} className="text-center">
          {t('account.interestsFull', { max: INTEREST_COUNT.max })}
        </Announce>
      )}
      {form.failure ? <Banner message={form.failure} /> : progress}
      <Button large label={t('common.save')} busy={form.saving} onPress={form.save} />
    </>
  );
  return (
    <Page {...page} footer={footer}>
      <Scroll>
        <PhotoPicker {...form} />
        <Field
          label={t('account.name')}
          value={values.displayName}
          onChangeText={(displayName) => set({ displayName })}
          error={errors.displayName}
          max={NAME_LENGTH.max}
          autoCapitalize="words"
        />
        <InterestPicker value={interests} error={errors.interests} onChange={(picked) => set({ interests: picked })} />
        <Field
          multiline
          label={t('account.bio')}
          value={values.bio}
          onChangeText={(bio) => set({ bio })}
          error={errors.bio}
          max={BIO_LENGTH.max}
        />
        <ChipGroup label={t('account.truck')}>
          {TRUCK_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`common.trucks.${type}`)}
              selected={type === truckType}
              onPress={() => set({ truckType: type === truckType ? null : type })}
            />
          ))}
        </ChipGroup>
      </Scroll>
    </Page>
  );
}
