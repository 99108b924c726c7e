import type { Database, Sql, SqlValue } from '../core/ports/sql';
import { createQueue } from '../core/queue';

type Connection = {
  execute(statement: string, params: SqlValue[]): Promise<{ rows: unknown[] }>;
  close(): Promise<void>;
};

/** op-sqlite's own transactions differ between phone, browser and Node, and let reads slip inside them. */
export function asDatabase(connection: Connection): Database {
  const inTurn = createQueue();
  const sql: Sql = {
    async run<Row>(statement: string, params: readonly SqlValue[] = []) {
      const { rows } = await connection.execute(statement, [...params]);
      // The statement's author names the shape of its rows; this is the one place that takes their word.
      return rows as Row[];
    },
  };

  return {
    run: (statement, params) => inTurn(() => sql.run(statement, params)),
    transaction: (work) =>
      inTurn(async () => {
        await sql.run('BEGIN');
        try {
          const result = await work(sql);
          await sql.run('COMMIT');
          return result;
        } catch (error) {
          // After a full disk SQLite has rolled back by itself, and a second rollback would hide the cause.
          await sql.run('ROLLBACK').catch(() => {});
          throw error;
        }
      }),
    close: () => inTurn(() => connection.close()),
  };
}
