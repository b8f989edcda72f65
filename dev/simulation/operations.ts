import { HOUR_MS, mutationArgsSchemas, type MutationType } from '@weeklane/domain';
import fc from 'fast-check';
import { z } from 'zod';
import { NETWORK_FAULTS, type NetworkFault } from './FaultyDevice';
import { DEFAULT_WEIGHT, MUTATION_WEIGHTS } from './generators';

type Action =
  | { kind: 'mutate'; type: MutationType }
  | { kind: 'addFault'; fault: NetworkFault }
  | { kind: 'crash'; remainingWriteCount: number }
  | { kind: 'goOffline' | 'startSync' | 'awaitSync' | 'retryFailed' | 'inviteMember' | 'uploadAttachment' };

export interface Operation {
  action: Action;
  /** Applies if the device restarts before this operation. */
  clockErrorMs: number;
  /** The source of every choice that the operation makes, its device first. */
  choices: number[];
}

const CHOICE_COUNT = 12;

const mutationType = fc.oneof(
  ...z
    .object(mutationArgsSchemas)
    .keyof()
    .options.map((type) => ({ arbitrary: fc.constant(type), weight: MUTATION_WEIGHTS[type] ?? DEFAULT_WEIGHT })),
);

const action = fc.oneof<fc.WeightedArbitrary<Action>[]>(
  { weight: 130, arbitrary: fc.record({ kind: fc.constant('mutate'), type: mutationType }) },
  { weight: 20, arbitrary: fc.record({ kind: fc.constant('addFault'), fault: fc.constantFrom(...NETWORK_FAULTS) }) },
  { weight: 5, arbitrary: fc.record({ kind: fc.constant('crash'), remainingWriteCount: fc.nat(8) }) },
  { weight: 8, arbitrary: fc.constant({ kind: 'goOffline' }) },
  { weight: 16, arbitrary: fc.constant({ kind: 'startSync' }) },
  { weight: 12, arbitrary: fc.constant({ kind: 'awaitSync' }) },
  { weight: 2, arbitrary: fc.constant({ kind: 'retryFailed' }) },
  { weight: 6, arbitrary: fc.constant({ kind: 'inviteMember' }) },
  { weight: 2, arbitrary: fc.constant({ kind: 'uploadAttachment' }) },
);

export const operationArbitrary: fc.Arbitrary<Operation> = fc.noBias(
  fc.record({
    action,
    clockErrorMs: fc.integer({ min: -5, max: 5 }).map((hourCount) => hourCount * HOUR_MS),
    choices: fc.array(fc.nat(), { minLength: CHOICE_COUNT, maxLength: CHOICE_COUNT }),
  }),
);
