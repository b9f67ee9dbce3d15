import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import type { More } from '@/hooks/replica/useLaterPages';

export function ShowMore({ load, loading }: More): ReactElement | null {
  const { t } = useTranslation();
  return load ? <Button kind="plain" label={t('common.showMore')} busy={loading} onPress={load} /> : null;
}
