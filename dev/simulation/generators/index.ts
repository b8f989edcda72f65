import type { MutationType } from '@weeklane/domain';
import { accountGenerators } from './accountGenerators';
import { boardGenerators } from './boardGenerators';
import { eventGenerators } from './eventGenerators';
import type { MutationGenerators } from './MutationGenerators';
import { taskChildGenerators } from './taskChildGenerators';
import { taskGenerators } from './taskGenerators';

export const mutationGenerators: MutationGenerators<MutationType> = {
  ...accountGenerators,
  ...eventGenerators,
  ...boardGenerators,
  ...taskGenerators,
  ...taskChildGenerators,
};

/** Relative to DEFAULT_WEIGHT. Mutations that take a board away are rare, so that boards live long enough to conflict. */
export const MUTATION_WEIGHTS: Partial<Record<MutationType, number>> = {
  createBoard: 2,
  duplicateBoard: 2,
  updateBoard: 4,
  deleteBoard: 1,
  leaveBoard: 2,
  removeMember: 4,
  transferOwnership: 4,
  updateTask: 50,
  moveTask: 40,
};
export const DEFAULT_WEIGHT = 10;
