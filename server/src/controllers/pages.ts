import { routes } from '@tds/contract';
import { androidAppLinks, appleAppLinks } from '../model/pages/app-links';
import { publicPage } from '../model/pages/pages';
import type { PageName } from '../model/pages/texts';
import type { Controller } from './wiring';

export const pagesController: Controller = ({ route, settings }) => {
  function serving(name: PageName): () => Promise<Buffer> {
    const page = Buffer.from(publicPage(settings, name));
    return async () => page;
  }
  route(routes.termsPage, serving('terms'));
  route(routes.privacyPage, serving('privacy'));
  route(routes.supportPage, serving('support'));
  route(routes.deleteAccountPage, serving('delete-account'));
  route(routes.appleAppLinks, async () => appleAppLinks(settings));
  route(routes.androidAppLinks, async () => androidAppLinks(settings));
};
