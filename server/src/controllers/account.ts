import { routes } from '@tds/contract';
import { deleteExpiredSignInMails, deleteUselessNonces } from '../database/accounts/sessions';
import { mailSignIn, signIn, signOut } from '../model/accounts/sign-in';
import type { Controller } from './wiring';

export const accountController: Controller = ({ route, job }) => {
  route(routes.requestSignInMail, ({ world, body, request }) => mailSignIn(world, body.email, request.ip));
  route(routes.signIn, ({ world, body, request }) => signIn(world, body, request.ip));
  route(routes.signOut, ({ world, driver }) => signOut(world, driver));
  job((world) => deleteExpiredSignInMails(world.db, world.now()));
  job((world) => deleteUselessNonces(world.db, world.now()));
};
