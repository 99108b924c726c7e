import type { Sql } from '../core/ports/sql';

/** How many records ran on a fuel. */
export async function countFuelUses(sql: Sql, fuelId: string) {
  async function count(kind: 'runs' | 'proofs' | 'setups'): Promise<number> {
    const [row] = await sql.run<{ uses: number }>(`SELECT count(*) AS uses FROM ${kind} WHERE fuelId = ?`, [
      fuelId,
    ]);
    return row?.uses ?? 0;
  }
  return { runs: await count('runs'), proofs: await count('proofs'), setups: await count('setups') };
}
