import { parseArgs } from 'node:util';

export const HELP = `Usage: truck-driver-social [COMMAND]

Commands:
  serve          Serve the API and the browser app. This is the default.
  demo [--lan]   Serve sample data from memory. With --lan, to phones on this Wi-Fi.
  backup FILE    Save the embedded database, without locations. Stop the server first.
  restore FILE   Make the embedded database from a backup, in a DATA_DIR that has none.

Options:
  -h, --help     Print this.
  -v, --version  Print the version.

Settings come from the environment: PORT (3000), DATA_DIR (./data), and the rest in docs/operations.md.`;

export type Command =
  | { name: 'help' | 'version' | 'serve' }
  | { name: 'demo'; lan: boolean }
  | { name: 'backup' | 'restore'; file: string };

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  lan: { type: 'boolean' },
} as const;

const misuse = (fault: string): Error => new Error(`${fault} See "truck-driver-social --help".`);

export function readCommand(args: string[]): Command {
  // Strict mode's own errors speak of positional arguments and "--", which is no help here.
  const { values, positionals, tokens } = parseArgs({ args, options: OPTIONS, strict: false, tokens: true });
  for (const token of tokens) {
    if (token.kind !== 'option') continue;
    if (!Object.hasOwn(OPTIONS, token.name)) throw misuse(`Unknown option "${token.rawName}".`);
    if (token.inlineValue) throw misuse(`${token.rawName} takes no value.`);
  }
  if (values.help) return { name: 'help' };
  if (values.version) return { name: 'version' };

  const [name = 'serve', ...rest] = positionals;
  if (values.lan && name !== 'demo') throw misuse('--lan goes with "demo" only.');
  if (name === 'backup' || name === 'restore') {
    if (!rest[0] || rest.length > 1) throw misuse(`"${name}" takes one file name.`);
    return { name, file: rest[0] };
  }
  if (name !== 'serve' && name !== 'demo') throw misuse(`Unknown command "${name}".`);
  if (rest.length > 0) throw misuse(`"${name}" takes no "${rest[0]}".`);
  return name === 'demo' ? { name, lan: Boolean(values.lan) } : { name };
}
