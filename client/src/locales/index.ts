import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolate } from '@/utils/isolate';
import { account } from './en/account';
import { activity } from './en/activity';
import { calls } from './en/calls';
import { common } from './en/common';
import { help } from './en/help';
import { intents } from './en/intents';
import { links } from './en/links';
import { map } from './en/map';
import { notices } from './en/notices';
import { privacy } from './en/privacy';
import { runs } from './en/runs';
import { safety } from './en/safety';
import { social } from './en/social';

const translation = {
  common,
  intents,
  account,
  privacy,
  map,
  activity,
  social,
  calls,
  safety,
  help,
  links,
  notices,
  runs,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React shows values as text, so they need no HTML escapes. Each is isolated in their place.
  interpolation: { escape: isolate },
});

export { i18next };
