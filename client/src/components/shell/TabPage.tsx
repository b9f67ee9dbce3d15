import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page, type PageProps } from '@/components/shared/Page';
import { RoundButton } from '@/components/shared/RoundButton';
import { TAB_BAR_ROOM } from '@/constants/theme';
import { useUnreadCounts } from '@/hooks/notices/useUnreadCounts';
import { useReplica } from '@/hooks/replica/useHeld';

/** The padding that keeps a tab's content clear of the floating bar. */
export function useTabBarRoom(): number {
  return TAB_BAR_ROOM + useSafeAreaInsets().bottom;
}

export function TabActions(): ReactElement {
  const { t } = useTranslation();
  const { notices } = useUnreadCounts();
  const reports = useReplica(({ openReports }) => openReports);
  return (
    <>
      <RoundButton
        kind="header"
        icon="notifications-outline"
        label={t('common.notices')}
        count={notices}
        onPress={() => router.push('/notices')}
      />
      <RoundButton
        kind="header"
        icon="settings-outline"
        label={t('common.settings')}
        count={reports}
        onPress={() => router.push('/settings')}
      />
    </>
  );
}

export function TabPage(props: Omit<PageProps, 'back' | 'actions'>): ReactElement {
  return <Page {...props} back={false} actions={<TabActions />} />;
}
