import { open } from '@op-engineering/op-sqlite';
import type { OpenDatabase } from '../core/ports/sql';
import { asDatabase } from './sqlite';

export const openDatabase: OpenDatabase = async (name) => {
  const db = open({ name });
  return asDatabase({
    execute: (statement, params) => db.execute(statement, params),
    close: async () => db.close(),
  });
};
