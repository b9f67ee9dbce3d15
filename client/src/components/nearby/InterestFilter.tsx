import { INTERESTS, type Interest } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { Sheet } from '@/components/shared/Sheet';
import { useMe } from '@/hooks/accounts/useMe';

interface Props {
  value: Interest | undefined;
  onChange(interest: Interest | undefined): void;
}

export function InterestFilter({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const mineFirst = [...new Set([...useMe().interests, ...INTERESTS])];
  const nameOf = (interest?: Interest): string =>
    interest ? t(`common.interests.${interest}`) : t('privacy.nearby.allInterests');
  function choose(interest: Interest | undefined): void {
    setOpen(false);
    onChange(interest);
  }
  return (
    <>
      <Button
        kind={value ? 'chosen' : 'outlined'}
        icon="options-outline"
        label={nameOf(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('privacy.nearby.filter')} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={t('privacy.nearby.filter')} className="flex-row flex-wrap gap-2">
            {[undefined, ...mineFirst].map((interest) => (
              <Chip
                key={interest ?? 'all'}
                label={nameOf(interest)}
                selected={interest === value}
                onPress={() => choose(interest)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
