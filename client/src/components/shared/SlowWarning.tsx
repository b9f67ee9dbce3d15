import { SECOND } from '@tds/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVisit } from '@/context/session';
import { Banner } from './Banner';

const PATIENCE = 8 * SECOND;

/** Mount it while an answer is awaited. It shows once the wait is long, and the request goes on meanwhile. */
export function SlowWarning({ className, onRetry }: { className: string; onRetry?(): void }): ReactElement | null {
  const { t } = useTranslation();
  const { queries } = useVisit();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (slow) return;
    const timer = setTimeout(() => setSlow(true), PATIENCE);
    return () => clearTimeout(timer);
  }, [slow]);
  if (!slow) return null;
  function retry(): void {
    setSlow(false);
    queries.restartWaiting();
    onRetry?.();
  }
  return (
    <View className={className}>
      <Banner kind="warning" message={t('common.slow')} action={{ label: t('common.retry'), onPress: retry }} />
    </View>
  );
}
