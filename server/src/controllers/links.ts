import { routes } from '@tds/contract';
import { openLink, previewLink, revokeActivityLink, revokeMyLink, shareActivity, shareMe } from '../model/links/links';
import type { Controller } from './wiring';

export const linksController: Controller = ({ route }) => {
  route(routes.shareActivity, ({ world, driver, params }) => shareActivity(world, driver, params.id));
  route(routes.revokeActivityLink, ({ world, driver, params }) => revokeActivityLink(world, driver, params.id));
  route(routes.shareMe, ({ world, driver }) => shareMe(world, driver));
  route(routes.revokeMyLink, ({ world, driver }) => revokeMyLink(world, driver));
  route(routes.previewLink, ({ world, body }) => previewLink(world, body.key));
  route(routes.openLink, ({ world, driver, body }) => openLink(world, driver, body.key));
};
