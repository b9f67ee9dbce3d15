import { readSettings } from '../config/settings';
import { openServer } from './open';

async function main([command]: string[]): Promise<void> {
  if (command !== undefined && command !== 'demo')
    throw new Error(`Unknown command "${command}". Give "demo" or none.`);
  const server = command
    ? await (await import('./demo/open')).openDemo(process.env)
    : await openServer(readSettings(process.env));
  console.log(`Truck Driver Social is at ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void server.close().then(() => process.exit(0)));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message || error);
  process.exit(1);
});
