import { PHOTO_LIMIT, routes } from '@tds/contract';
import type { FastifyRequest } from 'fastify';
import { findPhoto } from '../database/accounts/users';
import { readMe } from '../model/accounts/account';
import { setPhoto } from '../model/accounts/photo';
import { createPhotoQueue } from '../model/accounts/photo-queue';
import { changeMe, countChange } from '../model/accounts/profile';
import { invalidField, Refusal } from '../utils/refusal';
import type { Controller } from './wiring';

async function* photoChunks(request: FastifyRequest): AsyncGenerator<Buffer> {
  const field = routes.setPhoto.upload;
  const missing = invalidField(field, `Send the photo as the multipart field "${field}"`);
  const part = await request.file({ limits: { fileSize: PHOTO_LIMIT.bytes, files: 1, fields: 10 } }).catch(() => {});
  if (part?.fieldname !== field) throw missing;
  try {
    yield* part.file.iterator({ destroyOnReturn: false });
  } catch {
    throw missing;
  } finally {
    // The rest of a refused upload is thrown away, so that the sender gets to read the refusal.
    part.file.on('error', () => {}).resume();
  }
  if (part.file.truncated) throw new Refusal('photo_too_large');
}

export const profileController: Controller = ({ route }) => {
  const queuePhoto = createPhotoQueue();
  route(routes.getMe, ({ world, driver }) => readMe(world, driver));
  route(routes.updateMe, async ({ world, driver, body }) => {
    await countChange(world, driver, body);
    return changeMe(world, driver, body);
  });
  route(
    routes.setPhoto,
    ({ world, driver, upload }) => setPhoto(world, driver, upload),
    (request: FastifyRequest, callerId: string) => queuePhoto(callerId, photoChunks(request)),
  );
  route(routes.removePhoto, ({ world, driver }) => setPhoto(world, driver));
  route(routes.getPhoto, async ({ world, params, query }) => {
    const photo = await findPhoto(world.db, params.id, query.size ?? 'small');
    if (!photo) throw new Refusal('not_found');
    return photo;
  });
};
