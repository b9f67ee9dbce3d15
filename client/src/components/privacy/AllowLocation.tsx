import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { useLocationPermission } from '@/hooks/location/useLocationPermission';
import { PermissionRefused } from './PermissionRefused';

export function AllowLocation(): ReactElement {
  const { t } = useTranslation();
  const { granted, refused, busy, ask } = useLocationPermission();
  if (granted) return <Banner kind="note" message={t('privacy.permission.allowed')} />;
  if (refused) return <PermissionRefused why={refused} />;
  return <Button kind="soft" icon="location-outline" label={t('privacy.permission.allow')} busy={busy} onPress={ask} />;
}
