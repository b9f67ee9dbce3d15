import { APP_LINK_PATHS, type ResponseOf, type routes } from '@tds/contract';
import type { Settings } from '../../config/settings';
import { Refusal } from '../../utils/refusal';

export function appleAppLinks({ APPLE_TEAM_ID, APPLE_CLIENT_ID }: Settings): ResponseOf<typeof routes.appleAppLinks> {
  if (!APPLE_CLIENT_ID) throw new Refusal('not_found');
  const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
  return { applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APPLE_CLIENT_ID}`], components }] } };
}

/** Android takes the paths from the app's own manifest. */
export function androidAppLinks(settings: Settings): ResponseOf<typeof routes.androidAppLinks> {
  const { ANDROID_APP_ID, ANDROID_CERT_SHA256 } = settings;
  if (!ANDROID_APP_ID) throw new Refusal('not_found');
  const target = {
    namespace: 'android_app',
    package_name: ANDROID_APP_ID,
    sha256_cert_fingerprints: ANDROID_CERT_SHA256,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
