/**
 * The browser gets the screens in two parts: the way from signing in to Nearby, and all the rest. Expo Router's own
 * async routes would load up front whatever two screens share, take a round trip for each layout, and never try a
 * failed download again.
 */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { createElement, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deferred } from '@/components/shared/deferred';
import { Empty } from '@/components/shared/Empty';
import { Page } from '@/components/shared/Page';
import { Skeleton } from '@/components/shared/Skeleton';

const first = require.context('../app', true, /(_layout|\+not-found|\(tabs\)\/index|(auth|onboarding)\/[^.]+)\.tsx$/);
// The build lists them, since a context would bundle every file that it names.
const FILES: string[] = require('../../build/routes.json');
const useLaterScreens = deferred(() => import('./later-screens'));

function LaterScreen({ file }: { file: string }): ReactElement {
  const { t } = useTranslation();
  const { code, stalled } = useLaterScreens();
  if (code) return createElement(code.routes<{ default: ComponentType }>(file).default);
  return (
    <Page title={t('common.appName')} back={!file.includes('(tabs)')}>
      {stalled ? <Empty drawing="signal" title={t('common.noSignal')} hint={t('common.noSignalHint')} /> : <Skeleton />}
    </Page>
  );
}

const routes = Object.assign(
  (file: string) => (first.keys().includes(file) ? first(file) : { default: () => <LaterScreen file={file} /> }),
  { keys: () => FILES, resolve: first.resolve, id: first.id },
);

registerRootComponent(() => <ExpoRoot context={routes} />);
