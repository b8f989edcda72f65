import { addRows, COLLECTIONS, createDataset, getTable, type Dataset, type MutationResult } from '@weeklane/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { waitForDueJobs } from '../testing/jobQueue';
import { startServerForFile } from '../testing/vitestFixtures';
import { installCommitLog, takeCommitLog, type CommitLogEntry } from './commitLog';
import type { FaultyDevice } from './FaultyDevice';
import { FieldModel } from './FieldModel';
import { operationArbitrary } from './operations';
import { Simulation } from './Simulation';

const OPERATIONS_PER_RUN = 1000;
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 5000);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_MS_PER_OPERATION = 60;

const server = await startServerForFile();
const { database } = server.context;
await installCommitLog(database);

function indexRows(data: Dataset) {
  return Object.fromEntries(
    COLLECTIONS.flatMap((name) =>
      getTable(data, name)
        .listAll()
        .map((row) => [`${name}:${row.id}`, row]),
    ),
  );
}

/** A fresh download holds only what the user may read, so equality also rules out a row that they may not. */
async function expectEqualToFreshDownload(faultyDevice: FaultyDevice) {
  const device = faultyDevice.getDevice();
  await device.engine.sync();
  expect(device.getStatus().pendingEntries).toEqual([]);
  expect(indexRows(device.data)).toEqual(indexRows(await faultyDevice.user.downloadData()));
}

function expectOneResultForEachMutation(device: FaultyDevice, resultsById: Map<string, MutationResult>) {
  expect(device.sentResults).toEqual(device.sentResults.map(({ id }) => resultsById.get(id)));
}

function expectAppliedOrVisiblyFailed(
  simulation: Simulation,
  device: FaultyDevice,
  resultsById: Map<string, MutationResult>,
) {
  const failedEntries = device
    .getDevice()
    .getStatus()
    .failedChanges.flatMap((change) => [change.rootEntry, ...change.dependentEntries]);
  const visibleIds = new Set([...failedEntries.map((entry) => entry.mutation.id), ...simulation.retriedMutationIds]);
  const lostMutations = [...device.storedMutations.values()].filter(({ id }) => {
    const result = resultsById.get(id);
    return !visibleIds.has(id) && (result?.statusCode !== 200 || result.supersededFields);
  });
  expect(lostMutations).toEqual([]);
}

async function expectFieldsToMatchModel(simulation: Simulation, commitLog: CommitLogEntry[]) {
  const mutationsById = new Map(simulation.devices.flatMap((device) => [...device.storedMutations]));
  const model = new FieldModel();
  for (const logEntry of commitLog) {
    const mutation = mutationsById.get(logEntry.result.id);
    if (mutation && logEntry.result.statusCode === 200) {
      model.applyAcceptedMutation(mutation, logEntry);
    }
  }
  const serverData = createDataset();
  for (const user of simulation.users) {
    const data = await user.downloadData();
    addRows(serverData, Object.fromEntries(COLLECTIONS.map((name) => [name, data[name].listAll()])));
  }
  expect(model.listViolations(serverData)).toEqual([]);
}

async function runSimulation(runSeed: number) {
  const operations = fc.sample(operationArbitrary, { seed: runSeed, numRuns: OPERATIONS_PER_RUN });
  const simulation = await Simulation.start(server.url);
  try {
    for (const operation of operations) {
      await simulation.runOperation(operation);
    }
    await simulation.syncWithoutFaults();
    await waitForDueJobs(database);

    const commitLog = await takeCommitLog(database);
    const resultsById = new Map(commitLog.map(({ result }) => [result.id, result]));
    for (const device of simulation.devices) {
      await expectEqualToFreshDownload(device);
      expectOneResultForEachMutation(device, resultsById);
      expectAppliedOrVisiblyFailed(simulation, device, resultsById);
    }
    await expectFieldsToMatchModel(simulation, commitLog);
  } finally {
    await simulation.stop();
  }
}

test(
  'devices converge and lose no mutation under network faults, wrong clocks and crashes',
  { timeout: OPERATION_COUNT * TIMEOUT_MS_PER_OPERATION },
  async () => {
    const runSeed = fc.noShrink(fc.noBias(fc.integer()));

    await fc.assert(fc.asyncProperty(runSeed, runSimulation), {
      seed: SEED,
      numRuns: Math.ceil(OPERATION_COUNT / OPERATIONS_PER_RUN),
    });
  },
);
