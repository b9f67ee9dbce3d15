import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';
import { Breathe } from './motion';

/** Cards in outline. They breathe, so that a slow signal does not look like a frozen app. */
export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Breathe>
      <View role="progressbar" aria-label={t('common.loading')} className="gap-3 p-4">
        {[0, 1, 2].map((row) => (
          <Card key={row} tight className="flex-row items-center">
            <View className="h-[72px] w-[72px] rounded-full bg-line" />
            <View className="flex-1 gap-2.5">
              <View className="h-4 w-3/5 rounded-full bg-line" />
              <View className="h-3 w-2/5 rounded-full bg-line" />
            </View>
          </Card>
        ))}
      </View>
    </Breathe>
  );
}
