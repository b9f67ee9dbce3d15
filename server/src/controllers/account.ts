import { HOUR, routes } from '@tds/contract';
import { dropExpiredSignIns, signOut, signOutOthers } from '../model/accounts/sessions';
import { mailSignIn, ownerOfLink, signIn } from '../model/accounts/sign-in';
import type { Controller } from './wiring';

export const accountController: Controller = ({ route, job }) => {
  route(routes.requestSignInMail, ({ world, body }) => mailSignIn(world, body.email));
  route(routes.signInLinkOwner, ({ world, body }) => ownerOfLink(world, body.token));
  route(routes.signIn, ({ world, body, request }) => signIn(world, body, request.ip));
  route(routes.signOut, ({ world, driver }) => signOut(world, driver));
  route(routes.signOutOthers, ({ world, driver }) => signOutOthers(world, driver));
  job(dropExpiredSignIns, HOUR);
};
