// npm runs this when it packs the project and when it installs it from git, which both need a build. It also runs it
// after installing the project's own dependencies, which needs none: `npm start` and the rest build what they use.
import { resolve } from 'node:path';
import { ROOT, run } from './run.js';

const packing = ['pack', 'publish'].includes(process.env.npm_command);
const forAnotherProject = resolve(process.env.npm_config_local_prefix ?? ROOT) !== ROOT;

// A global install would otherwise pass its mode on to the build's own npm commands.
if (packing || forAnotherProject) run('node scripts/ensure.js --built', { env: { npm_config_global: 'false' } });
