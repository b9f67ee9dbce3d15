import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/shared/Empty';
import { goBack, Page } from '@/components/shared/Page';

export default function UnknownRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('common.appName')}>
      <Empty
        drawing="map"
        icon="trail-sign"
        title={t('common.noSuchPage')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    </Page>
  );
}
