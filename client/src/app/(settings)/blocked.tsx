import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { BlockedDriver } from '@/components/safety/RestrictedDriver';
import { Empty } from '@/components/shared/Empty';
import { Page, Scroll } from '@/components/shared/Page';
import { Remote } from '@/components/shared/Remote';
import { useHeld } from '@/hooks/replica/useHeld';

export default function BlockedRoute(): ReactElement {
  const { t } = useTranslation();
  const [reported, setReported] = useState<string>();
  return (
    <Page title={t('safety.block.title')}>
      <Remote query={useHeld(({ blocked }) => blocked)}>
        {(blocked) => (
          <Scroll>
            {blocked.length === 0 && (
              <Empty drawing="quiet" title={t('safety.block.none')} hint={t('safety.block.noneHint')} />
            )}
            {blocked.map((driver) => (
              <BlockedDriver key={driver.id} driver={driver} onReport={() => setReported(driver.id)} />
            ))}
          </Scroll>
        )}
      </Remote>
      {reported && <ReportSheet targetType="user" targetId={reported} onClose={() => setReported(undefined)} />}
    </Page>
  );
}
