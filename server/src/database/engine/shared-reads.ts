import { CompiledQuery, sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { batched, MOST_IN_A_BATCH } from './batched';
import type { SqlType } from './prepared';

const STAND_IN = Symbol('inputs');

/** A shared statement's inputs as JSON, each with its `place`, from 1. */
export const INPUTS = sql`${STAND_IN}::text::json`;

/** The text never changes, and building it would cost about as much as running it. */
export function runnerOf<Out>(statement: RawBuilder<unknown>): (db: Db, inputs: object[]) => Promise<Out[]> {
  let compiled: CompiledQuery | undefined;
  return async (db, inputs) => {
    compiled ??= statement.compile(db);
    const placed = JSON.stringify(inputs.map((input, index) => ({ place: index + 1, ...input })));
    const parameters = compiled.parameters.map((value) => (value === STAND_IN ? placed : value));
    return (await db.executeQuery<Out>(CompiledQuery.raw(compiled.sql, parameters))).rows;
  };
}

/**
 * Lets simultaneous callers share a statement that runs `query` once for each, since starting a long statement costs
 * more than running it. `query` gets SQL for each field of a caller's input, and each caller gets only their own rows.
 */
export function sharedRead<In extends object, Row>(
  types: Record<keyof In, SqlType>,
  query: (input: Record<keyof In, RawBuilder<unknown>>) => RawBuilder<unknown>,
): (db: Db, input: In) => Promise<Row[]> {
  const columns = Object.entries(types).map(([name, type]) => `"${name}" ${type as SqlType}`);
  const fields = Object.keys(types).map((name) => [name, sql.raw(`caller."${name}"`)]);
  // The range makes the planner expect one caller, so it plans as it would for the query alone.
  const run = runnerOf<Row & { place: number }>(sql`
    select caller.place, answer.* from json_to_recordset(${INPUTS}) as caller(place int, ${sql.raw(columns.join())})
    cross join lateral (select * from (${query(Object.fromEntries(fields))}) answer offset 0) answer
    where caller.place between 1 and ${sql.lit(MOST_IN_A_BATCH)}`);
  return batched(async (db, inputs: In[]) => {
    const answers = inputs.map((): Row[] => []);
    for (const { place, ...row } of await run(db, inputs)) answers[place - 1]!.push(row as Row);
    return answers;
  });
}
