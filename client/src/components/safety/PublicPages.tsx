import { routes } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { SettingRow } from '@/components/shared/SettingRow';
import { useVisit } from '@/context/session';

const PAGES = [
  ['supportPage', 'mail'],
  ['privacyPage', 'lock-closed'],
  ['termsPage', 'document-text'],
] as const;

/** Rows that open the operator's pages in the browser. */
export function PublicPages(): ReactElement[] {
  const { t } = useTranslation();
  const { device, feedback } = useVisit();
  return PAGES.map(([page, icon]) => (
    <SettingRow
      key={page}
      icon={icon}
      title={t(`help.pages.${page}`)}
      onPress={() => void Linking.openURL(device.serverUrl + routes[page].path).catch(feedback.toastError)}
    />
  ));
}
