import { DomainError, type MutationInput, type MutationType } from '@weeklane/domain';
import { TestUser } from '../testing/TestUser';
import { uploadAttachment } from '../testing/uploadAttachment';
import { FaultyDevice } from './FaultyDevice';
import { mutationGenerators } from './generators';
import type { GeneratorContext } from './generators/MutationGenerators';
import { pickTask } from './generators/taskGenerators';
import type { Operation } from './operations';

function generateMutation<Type extends MutationType>(
  type: Type,
  context: GeneratorContext,
): MutationInput<Type> | undefined {
  const args = mutationGenerators[type](context);
  return args && { type, args };
}

/** Five devices of three users who start on one shared board. */
export class Simulation {
  /** Mutations that the user has seen fail, and has replaced by a retry. */
  readonly retriedMutationIds = new Set<string>();
  private operationCount = 0;

  private constructor(
    readonly users: TestUser[],
    readonly devices: FaultyDevice[],
  ) {}

  static async start(apiUrl: string): Promise<Simulation> {
    const users = await Promise.all([TestUser.signUp(apiUrl), TestUser.signUp(apiUrl), TestUser.signUp(apiUrl)]);
    const [first, second, third] = users;
    const boardId = await first.createBoard();
    await Promise.all([first.addMember(boardId, second), first.addMember(boardId, third)]);
    const simulation = new Simulation(
      users,
      [first, first, second, second, third].map((user) => new FaultyDevice(user)),
    );
    await simulation.syncWithoutFaults();
    return simulation;
  }

  /** A rejection by the device's own check, or of a direct request, is what the user sees at once. */
  async runOperation(operation: Operation): Promise<void> {
    try {
      await this.dispatchOperation(operation);
    } catch (error) {
      if (!(error instanceof DomainError) || error.statusCode < 400 || error.statusCode >= 500) {
        throw error;
      }
    }
  }

  /** Restarts every device from its storage and sends everything that it has queued. */
  async syncWithoutFaults(): Promise<void> {
    for (const device of this.devices) {
      device.upcomingFaults.length = 0;
      await device.restart(0);
      await device.getDevice().goOnline();
    }
  }

  async stop(): Promise<void> {
    await Promise.all(this.devices.map((device) => device.stop()));
  }

  private async dispatchOperation({ action, clockErrorMs, choices }: Operation): Promise<void> {
    const remainingChoices = [...choices];
    function pickOne<Item>(items: readonly Item[]): Item | undefined {
      return items[(remainingChoices.shift() ?? 0) % items.length];
    }
    const faultyDevice = pickOne(this.devices);
    if (!faultyDevice) {
      return;
    }
    if (faultyDevice.hasCrashed()) {
      await faultyDevice.restart(clockErrorMs);
    }
    const device = faultyDevice.getDevice();
    const earlierMutations = [...faultyDevice.storedMutations.values()];
    const context = { data: device.data, earlierMutations, pickOne, text: `Text ${++this.operationCount}` };

    switch (action.kind) {
      case 'mutate': {
        const mutation = generateMutation(action.type, context);
        return mutation && device.engine.mutate(mutation);
      }
      case 'addFault':
        return void faultyDevice.upcomingFaults.push(action.fault);
      case 'crash':
        return faultyDevice.crashAfterWrites(action.remainingWriteCount);
      case 'goOffline':
        return device.goOffline();
      case 'startSync':
        return void device.goOnline();
      case 'awaitSync':
        return device.goOnline();
      case 'retryFailed':
        return this.retryFailedChange(faultyDevice, context);
      case 'inviteMember':
        return this.inviteMember(faultyDevice.user, context);
      case 'uploadAttachment':
        return this.uploadAttachment(faultyDevice.user, context);
    }
  }

  private retryFailedChange(faultyDevice: FaultyDevice, { pickOne }: GeneratorContext): void {
    const device = faultyDevice.getDevice();
    const change = pickOne(device.getStatus().failedChanges);
    if (change) {
      [change.rootEntry, ...change.dependentEntries].forEach((entry) => this.retriedMutationIds.add(entry.mutation.id));
      device.engine.retryFailedChange(change);
    }
  }

  private async inviteMember(owner: TestUser, { data, pickOne }: GeneratorContext): Promise<void> {
    const board = pickOne(data.boards.listAll().filter(({ ownerId }) => ownerId === owner.id));
    const invitee = pickOne(this.users.filter((user) => user !== owner));
    if (board && invitee) {
      await owner.addMember(board.id, invitee);
    }
  }

  private async uploadAttachment(user: TestUser, context: GeneratorContext): Promise<void> {
    const task = pickTask(context);
    if (task) {
      await uploadAttachment(user, task, { content: context.text });
    }
  }
}
