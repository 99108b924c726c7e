export type SqlValue = string | number | null;

export type Sql = {
  /** Runs one statement and returns its rows. */
  run<Row = Record<string, SqlValue>>(statement: string, params?: readonly SqlValue[]): Promise<Row[]>;
};

export type Database = Sql & {
  /** Transactions run one after another; a throw rolls everything back. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
};
