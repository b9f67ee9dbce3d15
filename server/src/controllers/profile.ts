import { buffer } from 'node:stream/consumers';
import { PHOTO_LIMIT, routes, type PhotoSize } from '@tds/contract';
import type { FastifyRequest } from 'fastify';
import { findPhoto } from '../database/accounts/users';
import { readMe } from '../model/accounts/account';
import { photoSizes, setPhoto } from '../model/accounts/photo';
import { changeMe } from '../model/accounts/profile';
import { invalidField, Refusal } from '../utils/refusal';
import type { Controller } from './wiring';

async function readPhoto(request: FastifyRequest): Promise<Record<PhotoSize, Buffer>> {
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
  return photoSizes(photo);
}

export const profileController: Controller = ({ route }) => {
  route(routes.getMe, ({ world, driver }) => readMe(world, driver));
  route(routes.updateMe, ({ world, driver, body }) => changeMe(world, driver, body));
  route(routes.setPhoto, ({ world, driver, upload }) => setPhoto(world, driver, upload), readPhoto);
  route(routes.removePhoto, ({ world, driver }) => setPhoto(world, driver));
  route(routes.getPhoto, async ({ world, params, query }) => {
    const photo = await findPhoto(world.db, params.id, query.size ?? 'small');
    if (!photo) throw new Refusal('not_found');
    return photo;
  });
};
