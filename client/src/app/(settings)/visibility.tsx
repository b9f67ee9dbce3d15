import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeguardCards } from '@/components/privacy/SafeguardCards';
import { StrangerPreview } from '@/components/privacy/StrangerPreview';
import { VisibilityCard } from '@/components/privacy/VisibilityCard';
import { Page, Scroll } from '@/components/shared/Page';
import { useVisibility } from '@/hooks/useVisibility';

export default function VisibilityRoute(): ReactElement {
  const { t } = useTranslation();
  const { summary } = useVisibility();
  return (
    <Page title={t('privacy.whoCanFindMe')} subtitle={summary}>
      <Scroll>
        <VisibilityCard />
        <SafeguardCards />
        <StrangerPreview />
      </Scroll>
    </Page>
  );
}
