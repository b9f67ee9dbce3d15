import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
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

/** The blocks of the scripts that are written from right to left, and the marks that turn text that way. */
const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u200F\u202B\u202E\u2067\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/**
 * Keeps a name in Arabic or Hebrew from reordering the sentence around it. A browser takes a sentence's direction from
 * its first letter even inside an isolate, so a left-to-right mark goes first. Other text is returned as it is.
 */
export function isolate(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u200E\u2068${text}\u2069` : text;
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React shows values as text, so they need no HTML escapes. Each is isolated in their place.
  interpolation: { escape: isolate },
});

export { i18next };
