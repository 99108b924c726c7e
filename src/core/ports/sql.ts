export type SqlValue = string | number | null;

export type Sql = {
  /** Runs one statement and returns its rows. Only a statement that starts with SELECT has any. */
  run<Row = Record<string, SqlValue>>(statement: string, params?: readonly SqlValue[]): Promise<Row[]>;
};

export type Database = Sql & {
  /**
   * Transactions run one after another, and a throw rolls everything back. The database's own `run` waits
   * its turn too, so it never sees half a transaction: inside one, use only the `sql` that is passed in.
   */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
};

/** Opens or creates the named file. `onWaiting` is called when another tab has to close first. */
export type OpenDatabase = (name: string, onWaiting: () => void) => Promise<Database>;

/** SQLite's words, and a browser's own when it has no room to set up SQLite's files. */
export const isDiskFull = (error: unknown) =>
  /disk is full|quota|no space|not enough space/i.test(String(error));
