import { line, SECOND } from '@tds/contract';
import type { Db } from '../../database/db';
import { countStops, deleteSource, findSources } from '../../database/places/stops';
import type { Sink } from './entry';
import { count, fileNameOf, readSource, reasons, type Reading } from './read';
import { countNew, storeSources, type NewSource } from './store';

const PROGRESS_EVERY_MS = 2 * SECOND;
const TEXTS = { name: line({ min: 1, max: 200 }), credit: line({ min: 0, max: 200 }) };

type ReadSource = NewSource & Reading;
type Print = (line: string) => void;

export interface ImportOptions {
  name?: string;
  credit?: string;
}

function checked(option: keyof typeof TEXTS, text: string): string {
  const { data, error } = TEXTS[option].safeParse(text);
  if (error) throw new Error(`--${option}: ${error.issues[0]?.message}.`);
  return data;
}

function progressTo(print: Print): Sink['progress'] {
  let shownAt = performance.now();
  return (share, pass) => {
    if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
    shownAt = performance.now();
    print(`  ${Math.floor(100 * share)}%${pass ? ` (${pass})` : ''}`);
  };
}

/** With a `name`, all the files are one source. */
export async function readSources(paths: string[], options: ImportOptions, print: Print): Promise<ReadSource[]> {
  const credit = options.credit && checked('credit', options.credit);
  const names = paths.map((path) => checked('name', options.name ?? fileNameOf(path)));
  const repeated = names.find((name, at) => names.indexOf(name) < at);
  if (repeated && !options.name) throw new Error(`Two files are called ${repeated}. Import each with its own --name.`);

  const sources = [...new Set(names)].map((name): ReadSource => ({
    name,
    credit,
    records: [],
    skipped: new Map(),
  }));
  for (const [at, path] of paths.entries()) {
    print(`Reading ${fileNameOf(path)}…`);
    await readSource(
      path,
      sources.find(({ name }) => name === names[at])!,
      progressTo(print),
    );
  }
  return sources;
}

export async function saveSources(db: Db, sources: ReadSource[], print: Print): Promise<void> {
  print('Storing…');
  const added = await countNew(db, sources);
  await storeSources(db, sources, new Date());

  for (const [at, { name, records, skipped }] of sources.entries()) {
    const left = [...skipped.values()].reduce((sum, times) => sum + times, 0);
    const merged = records.length - added[at]!;
    print(`${name}: ${count(added[at]!)} added, ${count(merged)} merged, ${count(left)} skipped`);
    if (merged > 0) print(`  Merged: ${count(merged)} that are listed twice, here or in another source`);
    for (const reason of reasons(skipped)) print(`  Skipped: ${reason}`);
  }
}

export async function listSources(db: Db, print: Print): Promise<void> {
  const sources = await findSources(db);
  if (sources.length === 0) print('Nothing has been imported.');
  for (const { id, name, credit, importedAt } of sources) {
    const day = importedAt.toISOString().slice(0, 10);
    print(
      `${name}: ${count(await countStops(db, id))} imported on ${day}, ${credit ? `credit "${credit}"` : 'no credit'}`,
    );
  }
}

export async function removeSource(db: Db, name: string, print: Print): Promise<void> {
  if (!(await deleteSource(db, checked('name', name))))
    throw new Error(`There is no source "${name}". "truck-driver-social import --list" shows those that there are.`);
  print(`Removed ${name}`);
}
