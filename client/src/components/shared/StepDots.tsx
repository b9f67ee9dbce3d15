import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const STEPS = [1, 2] as const;

export function StepDots({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      accessible
      aria-label={t('account.step', { step, steps: STEPS.length })}
      className="flex-row justify-center gap-2"
    >
      {STEPS.map((dot) => (
        <View key={dot} className={`h-2 rounded-full ${dot === step ? 'w-5 bg-common' : 'w-2 bg-outline'}`} />
      ))}
    </View>
  );
}
