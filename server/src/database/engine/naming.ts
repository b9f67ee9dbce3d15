import {
  CamelCasePlugin,
  PostgresDialect,
  PostgresQueryCompiler,
  type PluginTransformQueryArgs,
  type PluginTransformResultArgs,
  type QueryCompiler,
  type QueryResult,
  type RootOperationNode,
  type UnknownRow,
} from 'kysely';

/** Kysely's own plugin copies the whole tree of each query, and works out each row's names anew. */
class CamelCaseRows extends CamelCasePlugin {
  override snakeCase(name: string): string {
    return super.snakeCase(name);
  }

  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  override async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {}).map((from) => ({ from, to: this.camelCase(from) }));
    // Copies of one object share its shape, which keeps every later reading of them fast.
    const blank: UnknownRow = Object.fromEntries(columns.map(({ to }) => [to, null]));
    const rows = result.rows.map((row) => {
      const renamed = { ...blank };
      for (const { from, to } of columns) renamed[to] = this.mapValue(row[from]);
      return renamed;
    });
    return { ...result, rows };
  }

  private mapValue(value: unknown): unknown {
    if (typeof value !== 'object' || value === null || value instanceof Date) return value;
    return this.mapRow({ value }).value;
  }
}

export const camelCaseRows = new CamelCaseRows();

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    return super.sanitizeIdentifier(camelCaseRows.snakeCase(name));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}
