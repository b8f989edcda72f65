import type { Dataset, Mutation, MutationArgs, MutationType } from '@weeklane/domain';

export interface GeneratorContext {
  /** What the device shows. */
  data: Dataset;
  earlierMutations: Mutation[];
  /** Returns undefined for an empty list. */
  pickOne: <Item>(items: readonly Item[]) => Item | undefined;
  /** Differs for every operation, so that a field's value identifies the mutation that wrote it. */
  text: string;
}

/** A generator returns undefined when the device has no row that its mutation could target. */
export type MutationGenerators<Type extends MutationType> = {
  [Key in Type]: (context: GeneratorContext) => MutationArgs[Key] | undefined;
};
