import { pipeline } from 'node:stream';
import type { Point } from '@tds/contract';
import { CsvError, parse, type Options } from 'csv-parse';
import { readCoordinates } from '../../places/search/coordinates';
import { entryOfRow, findColumns, guessNameColumn, type Columns } from './columns';
import { NO_COORDINATES, NOT_DEGREES, type Sink, type Skip } from './entry';
import { bytesOf, piecesOf, type SourceFile } from './file';

const DELIMITERS = ['\t', ';', ',', '|'];
/** A title and notes may stand above the headings. */
const HEADINGS_WITHIN = 30;

interface Row {
  record: string[];
  info: { lines: number };
}

interface Layout {
  delimiter: string;
  headings: string[];
  columns: Columns;
  line: number;
}

function rowsOf(file: SourceFile, options: Options, sink?: Sink): AsyncIterable<Row> {
  const lenient = {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  };
  // A failure reaches the caller through the rows.
  return pipeline(piecesOf(file, sink), parse({ bom: true, info: true, ...lenient, ...options }), () => {});
}

async function findLayout(file: SourceFile): Promise<Layout> {
  for (const delimiter of DELIMITERS)
    for await (const { record, info } of rowsOf(file, { delimiter, skip_records_with_error: true })) {
      if (info.lines > HEADINGS_WITHIN) break;
      const columns = findColumns(record);
      const hasPair = columns.lat !== undefined && columns.lng !== undefined && columns.lat !== columns.lng;
      if (hasPair) return { delimiter, headings: record, columns: { ...columns, point: undefined }, line: info.lines };
      if (columns.point !== undefined) return { delimiter, headings: record, columns, line: info.lines };
    }
  throw new Error('it has no coordinates. A CSV file needs columns headed "latitude" and "longitude"');
}

/** A number with an exponent or in wide digits, written plainly. Any other text stays as it is. */
function plainly(cell: string): string {
  const text = cell.normalize('NFKC');
  if (/^\s*-?[\d.,]+e[-+]\d+\s*$/i.test(text)) return String(Number(text.replace(',', '.')));
  return /^[-\d\s.,]+$/.test(text) ? text : cell;
}

function pointOfRow({ lat, lng, point }: Columns, cells: string[]): Point | Skip {
  const texts = (point === undefined ? [lat, lng] : [point]).map((at) => cells[at!]?.trim() ?? '');
  if (!texts.every((text) => /\d/.test(text))) return NO_COORDINATES;
  // Spreadsheets write decimal commas, and accountants' formats put a negative number in brackets.
  const asNumber = (text: string): string =>
    text
      .replace(',', '.')
      .replace(/^\((.*)\)$/, '-$1')
      .replace(/^'/, '');
  return readCoordinates(point === undefined ? texts.map(asNumber).join('; ') : texts.join()) ?? NOT_DEGREES;
}

/** Without a line break after it, a last row that lacks cells, or whose last coordinate has no decimals, was cut. */
async function endsInMidRow(file: SourceFile, { headings, columns }: Layout, last: string[]): Promise<boolean> {
  if (/[\r\n]/.test((await bytesOf(file, file.size - 2, 2)).toString())) return false;
  const endsInCoordinate = [columns.lat, columns.lng].includes(last.length - 1);
  return last.length < headings.length || (endsInCoordinate && /^-?\d*[.,]?$/.test(last.at(-1)!));
}

export async function readCsv(file: SourceFile, sink: Sink): Promise<void> {
  const layout = await findLayout(file);
  const { delimiter, headings, columns } = layout;
  let last: Row | undefined;
  try {
    for await (const row of rowsOf(file, { delimiter }, sink)) {
      const { record, info } = row;
      if (info.lines <= layout.line || record.join() === headings.join()) continue;
      if (record.some((cell) => cell.includes('\uFFFD')))
        throw new Error(`line ${info.lines} is not UTF-8 text. Save the file as "CSV UTF-8"`);
      if (!last) columns.name ??= guessNameColumn(headings, columns, record);
      const cells = record.map(plainly);
      sink.take(entryOfRow(columns, cells), pointOfRow(columns, cells));
      last = row;
    }
  } catch (error) {
    if (!(error instanceof CsvError && error.code === 'CSV_QUOTE_NOT_CLOSED')) throw error;
    throw new Error('it is cut short, or a quotation mark in it is never closed');
  }
  if (last && (await endsInMidRow(file, layout, last.record)))
    throw new Error(`it is cut short, in the middle of line ${last.info.lines}`);
}
