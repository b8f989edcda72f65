import type pg from 'pg';

async function commitTransaction(client: pg.PoolClient): Promise<void> {
  const { command } = await client.query('commit');
  if (command !== 'COMMIT') {
    throw new Error(`The commit returned command=${command}, because an earlier statement failed`);
  }
}

/** Commits when `runStatements` resolves, and rolls back when it rejects. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  runStatements: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await runStatements(client);
    await commitTransaction(client);
    client.release();
    return result;
  } catch (error) {
    // Releasing a client with an error closes its connection, which also ends the transaction.
    await client.query('rollback').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}
