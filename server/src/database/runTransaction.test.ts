import { openScratchPool } from '@weeklane/dev/testing/vitestFixtures';
import { expect, test } from 'vitest';
import { runTransaction } from './runTransaction';

const pool = await openScratchPool();
await pool.query('create table numbers (value integer primary key)');

async function isStored(value: number) {
  return (await pool.query('select from numbers where value = $1', [value])).rowCount === 1;
}

test('runTransaction rolls back when its callback throws', async () => {
  const transaction = runTransaction(pool, async (client) => {
    await client.query('insert into numbers values (1)');
    throw new Error('rejected');
  });

  await expect(transaction).rejects.toThrow('rejected');
  expect(await isStored(1)).toBe(false);
});

test('runTransaction throws when its callback caught the failure of a statement', async () => {
  const transaction = runTransaction(pool, (client) =>
    client.query('insert into numbers values (2), (2)').catch(String),
  );

  await expect(transaction).rejects.toThrow('command=ROLLBACK');
});
