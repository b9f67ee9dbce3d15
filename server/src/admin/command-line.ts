import { Command, Option } from 'commander';
import { version } from '../../../package.json';
import type { ImportOptions } from './import/commands';

export interface Actions {
  serve(): Promise<void>;
  demo(options: { lan: boolean }): Promise<void>;
  backup(file: string): Promise<void>;
  restore(file: string): Promise<void>;
  importSources(paths: string[], options: ImportOptions): Promise<void>;
  listSources(): Promise<void>;
  removeSource(name: string): Promise<void>;
}

const SETTINGS = `
Settings come from the environment: PORT (3000), DATA_DIR (./data), and the rest in docs/operations.md.`;

function addImport(program: Command, actions: Actions): void {
  const command: Command = program
    .command('import [SOURCE...]')
    .description('Add stops and exits from CSV, GeoJSON or OSM PBF files or addresses.')
    .option('--name <NAME>', "Replace the source of this name. By default it is the file's name.")
    .option('--credit <TEXT>', 'Show this with the map.')
    .addOption(new Option('--list', 'List the sources.').conflicts(['name', 'credit', 'remove']))
    .addOption(new Option('--remove <NAME>', 'Remove a source.').conflicts(['name', 'credit']))
    .action((paths: string[], { list, remove, ...options }: ImportOptions & { list?: true; remove?: string }) => {
      if (paths.length > 0 === (list ?? remove !== undefined))
        command.error('give either files or addresses, or --list, or --remove');
      if (list) return actions.listSources();
      return remove === undefined ? actions.importSources(paths, options) : actions.removeSource(remove);
    });
}

/** Commander's "error: unknown option '--port'" as one of our own sentences. */
function asSentence(complaint: string): string {
  const fault = complaint
    .trim()
    .replace(/^error: |\.$/g, '')
    .replaceAll("'", '"');
  return `${fault.charAt(0).toUpperCase()}${fault.slice(1)}. See "truck-driver-social --help".\n`;
}

/** `program` is for a test, which must keep it from ending the process. */
export function commandLine(actions: Actions, program = new Command()): Command {
  program
    .name('truck-driver-social')
    .usage('[COMMAND]')
    .version(version, '-v, --version', 'Print the version.')
    .helpOption('-h, --help', 'Print this.')
    .addHelpText('after', SETTINGS)
    .showSuggestionAfterError(false)
    .configureHelp({ subcommandTerm: (one) => `${one.name()} ${one.usage().replace(/\[options\] ?|[<>]/g, '')}` })
    .configureOutput({ outputError: (complaint, write) => write(asSentence(complaint)) });
  program
    .command('serve')
    .description('Serve the API and the browser app. This is the default.')
    .action(() => actions.serve());
  program
    .command('demo')
    .usage('[--lan]')
    .description('Serve sample data from memory.')
    .option('--lan', 'Serve it to phones on this Wi-Fi.', false)
    .action((options: { lan: boolean }) => actions.demo(options));
  program
    .command('backup <FILE>')
    .description('Save the embedded database, without locations. Stop the server first.')
    .action((file: string) => actions.backup(file));
  program
    .command('restore <FILE>')
    .description('Restore a backup into a DATA_DIR that has no database, or into an empty PostgreSQL.')
    .action((file: string) => actions.restore(file));
  addImport(program, actions);
  // As commander's default command, "serve" would take a mistyped command for an argument of its own.
  return program.allowExcessArguments().action(() => {
    const [unknown] = program.args;
    return unknown === undefined ? actions.serve() : program.error(`unknown command '${unknown}'`);
  });
}
