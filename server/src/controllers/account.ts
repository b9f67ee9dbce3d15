import { buffer } from 'node:stream/consumers';
import { HOUR, PHOTO_LIMIT, routes } from '@tds/contract';
import type { FastifyRequest } from 'fastify';
import { deleteExpiredSignInMails, deleteUselessNonces } from '../database/sessions';
import { findPhoto } from '../database/users';
import type { RateLimit } from '../gateways/limiter';
import { describeMe } from '../model/account';
import { setPhoto } from '../model/photo';
import { changeMe } from '../model/profile';
import { mailSignIn, signIn, signOut } from '../model/sign-in';
import { invalidField, Refusal } from '../utils/refusal';
import type { Controller } from './wiring';

const PHOTO_UPLOADS: RateLimit = { name: 'photo-uploads', count: 100, perMs: HOUR, reason: 'Too many photos' };

async function readPhoto(request: FastifyRequest): Promise<Buffer> {
  const field = routes.setPhoto.upload;
  const missing = invalidField(field, `Send the photo as the multipart field "${field}"`);
  const unreadable = (): never => {
    throw missing;
  };
  const part = await request.file({ limits: { fileSize: PHOTO_LIMIT.bytes, files: 1, fields: 10 } }).catch(unreadable);
  if (part?.fieldname !== field) throw missing;
  // Not `toBuffer`, which misses the limit when it falls between two chunks.
  const photo = await buffer(part.file).catch(unreadable);
  if (part.file.truncated) throw new Refusal('photo_too_large');
  return photo;
}

export const accountController: Controller = ({ world, route, job }) => {
  route(routes.requestSignInMail, ({ body, request }) => mailSignIn(world, body.email, request.ip));
  route(routes.signIn, ({ body, request }) => signIn(world, body, request.ip));
  route(routes.signOut, ({ driver }) => signOut(world, driver));
  route(routes.getMe, async ({ driver }) => describeMe(world, driver));
  route(routes.updateMe, ({ driver, body }) => changeMe(world, driver, body));
  route(routes.setPhoto, async ({ driver, request }) => {
    await world.limit(PHOTO_UPLOADS, driver.id);
    return setPhoto(world, driver, await readPhoto(request));
  });
  route(routes.removePhoto, ({ driver }) => setPhoto(world, driver));
  route(routes.getPhoto, async ({ params, query }) => {
    const photo = await findPhoto(world.db, params.id, query.size ?? 'small');
    if (!photo) throw new Refusal('not_found');
    return photo;
  });
  job(() => deleteExpiredSignInMails(world.db, world.now()));
  job(() => deleteUselessNonces(world.db, world.now()));
};
