// Opens a server on an empty embedded database for each message that holds settings, and closes it at the next message.
import { openServer } from '../../server/src/admin/open';
import { readSettings } from '../../server/src/config/settings';
import { freshEmbedded } from '../../server/testing/embedded';

let running;
process.on('message', async ({ settings }: any) => {
  await running?.close();
  running = settings && (await openServer(readSettings(settings), { db: await freshEmbedded() }));
  process.send({ url: running?.url });
});
process.on('disconnect', () => process.exit());
process.send('ready');
