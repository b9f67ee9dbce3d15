import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import type { Settings } from '../../config/settings';
import { renderPage } from './html';
import { PAGES, type PageName } from './texts';

/** A file that is meant for the page but cannot be used stops the start: the built-in text must not stand in unnoticed. */
function readOwnText(folder: string, name: PageName): string | undefined {
  const files = readdirSync(folder).filter((file) => parse(file).name.toLowerCase() === name);
  if (files.length === 0) return undefined;
  const file = files.find((file) => /\.(txt|md)$/i.test(file));
  if (!file) throw new Error(`Bad setting: PAGES_DIR holds ${files[0]}. Save it as plain text, named ${name}.txt`);
  const text = new TextDecoder().decode(readFileSync(join(folder, file)));
  if (/[\0\uFFFD]/.test(text)) throw new Error(`Bad setting: PAGES_DIR holds ${file}, which must be saved as UTF-8`);
  if (!text.trim()) throw new Error(`Bad setting: PAGES_DIR holds ${file}, which is empty`);
  return text;
}

export function publicPage(settings: Settings, name: PageName): string {
  const { title, text } = PAGES[name];
  return renderPage(settings, title, (settings.PAGES_DIR && readOwnText(settings.PAGES_DIR, name)) || text);
}
