import type { MutationArgs, MutationType } from '@weeklane/domain';
import type { SyncTransaction } from './SyncTransaction';

/** A loader locks the scopes that its mutation writes, and loads the rows that its rule in `domain` reads. */
export type MutationLoaders<Type extends MutationType> = {
  [Key in Type]: (transaction: SyncTransaction, actorId: string, args: MutationArgs[Key]) => Promise<void>;
};
