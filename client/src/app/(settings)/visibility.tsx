import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeguardCards } from '@/components/privacy/SafeguardCards';
import { StrangerPreview } from '@/components/privacy/StrangerPreview';
import { VisibilityCard } from '@/components/privacy/VisibilityCard';
import { Page, Scroll } from '@/components/shared/Page';
import { usePrivacyStatus } from '@/hooks/location/usePrivacyStatus';

export default function VisibilityRoute(): ReactElement {
  const { t } = useTranslation();
  const { line } = usePrivacyStatus();
  return (
    <Page title={t('privacy.whoCanFindMe')} subtitle={line}>
      <Scroll>
        <VisibilityCard />
        <SafeguardCards />
        <StrangerPreview />
      </Scroll>
    </Page>
  );
}
