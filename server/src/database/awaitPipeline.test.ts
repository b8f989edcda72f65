import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { awaitPipeline } from './awaitPipeline';

test('awaitPipeline returns the results in the order of the steps', async () => {
  expect(await awaitPipeline([setImmediate('first'), Promise.resolve(2)])).toEqual(['first', 2]);
});

test('awaitPipeline throws the error of the earliest step, although a later step fails sooner', async () => {
  const earliestStep = setImmediate().then(() => Promise.reject(new Error('unique violation')));
  const laterStep = Promise.reject(new Error('foreign key violation'));

  await expect(awaitPipeline([earliestStep, laterStep])).rejects.toThrow('unique violation');
});

test('awaitPipeline throws the cause of an aborted transaction', async () => {
  const abortedStep = Promise.reject(Object.assign(new Error('transaction is aborted'), { code: '25P02' }));
  const deadlockedStep = Promise.reject(Object.assign(new Error('deadlock detected'), { code: '40P01' }));

  await expect(awaitPipeline([abortedStep, deadlockedStep])).rejects.toThrow('deadlock detected');
});

test('awaitPipeline waits for every step before it throws', async () => {
  const events: string[] = [];
  const slowStep = setImmediate().then(() => events.push('step finished'));

  await awaitPipeline([Promise.reject(new Error('failed')), slowStep]).catch(() => events.push('error thrown'));

  expect(events).toEqual(['step finished', 'error thrown']);
});
