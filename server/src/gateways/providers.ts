import type { Logger } from 'pino';
import type { Settings } from '../config/settings';
import { createApple, type Apple } from './apple';
import { createGoogle, type Google } from './google';

const ADDRESSES = { apple: 'https://appleid.apple.com', googleKeys: 'https://www.googleapis.com/oauth2/v3/certs' };

/** The sign-in providers that the operator has set up. */
export interface Providers {
  apple?: Apple;
  google?: Google;
}

/** Nothing is fetched before the first sign-in. */
export function createProviders(settings: Settings, log: Logger, addresses = ADDRESSES): Providers {
  return {
    apple: createApple(settings, addresses.apple, log),
    google: createGoogle(settings, addresses.googleKeys, log),
  };
}
