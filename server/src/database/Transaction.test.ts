import { openScratchPool } from '@weeklane/dev/testing/vitestFixtures';
import { expect, test } from 'vitest';
import { Transaction } from './Transaction';

const INSERT_SQL = 'insert into numbers values ($1)';

const pool = await openScratchPool();
await pool.query('create table numbers (value integer primary key check (value > 0))');

async function runTransaction(runStatements: (transaction: Transaction) => unknown) {
  return new Transaction(await pool.connect()).run(runStatements);
}

async function isStored(value: number) {
  return (await pool.query('select from numbers where value = $1', [value])).rowCount === 1;
}

test('a write is stored when run resolves', async () => {
  await runTransaction((transaction) => transaction.sendWrite(INSERT_SQL, [1]));

  expect(await isStored(1)).toBe(true);
});

test('a statement reads the write that was sent before it', async () => {
  const rows = await runTransaction((transaction) => {
    transaction.sendWrite(INSERT_SQL, [2]);
    return transaction.sendStatement('select value from numbers where value = $1', [2]);
  });

  expect(rows).toEqual([{ value: 2 }]);
});

test('run rolls back when its callback throws', async () => {
  const result = runTransaction((transaction) => {
    transaction.sendWrite(INSERT_SQL, [3]);
    throw new Error('rejected');
  });

  await expect(result).rejects.toThrow('rejected');
  expect(await isStored(3)).toBe(false);
});

test('a failed write rolls back the writes before and after it', async () => {
  const result = runTransaction((transaction) => {
    [4, -1, 5].forEach((value) => transaction.sendWrite(INSERT_SQL, [value]));
  });

  await expect(result).rejects.toThrow('violates check constraint');
  expect([await isStored(4), await isStored(5)]).toEqual([false, false]);
});

test('run throws the error of a failed write, and not that of the statement after it', async () => {
  const result = runTransaction((transaction) => {
    transaction.sendWrite(INSERT_SQL, [-1]);
    return transaction.sendStatement('select 1', []);
  });

  await expect(result).rejects.toThrow('violates check constraint');
});

test('run throws when its callback caught the failure of a statement', async () => {
  const result = runTransaction((transaction) => transaction.sendStatement(INSERT_SQL, [-1]).catch(String));

  await expect(result).rejects.toThrow('command=ROLLBACK');
});

test('run throws the error of a failed statement, and not that of the write after it', async () => {
  const result = runTransaction((transaction) => {
    const rows = transaction.sendStatement('select 1 / 0', []);
    transaction.sendWrite(INSERT_SQL, [6]);
    return rows;
  });

  await expect(result).rejects.toThrow('division by zero');
});
