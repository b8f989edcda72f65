import * as attachmentRules from '../attachments/attachmentRules';
import * as boardRules from '../boards/rules/boardRules';
import * as memberRules from '../boards/rules/memberRules';
import * as checklistRules from '../checklists/checklistRules';
import * as commentRules from '../comments/commentRules';
import { DomainError } from '../common/DomainError';
import * as eventRules from '../events/eventRules';
import * as notificationRules from '../notifications/notificationRules';
import * as taskRules from '../tasks/taskRules';
import * as userRules from '../users/userRules';
import { getTable } from './Dataset';
import type { MutationArgs, MutationInput, MutationType } from './mutationSchemas';
import type { RuleContext, RuleResult } from './rules';

const rules: { [Type in MutationType]: (context: RuleContext, args: MutationArgs[Type]) => RuleResult } = {
  ...userRules,
  ...eventRules,
  ...boardRules,
  ...memberRules,
  ...taskRules,
  ...checklistRules,
  ...attachmentRules,
  ...commentRules,
  ...notificationRules,
};

/**
 * Returns the rows that a mutation writes, or throws a DomainError. It changes nothing itself.
 * The device calls it for the optimistic result and the server for the real one.
 */
export function applyMutation<Type extends MutationType>(
  context: RuleContext,
  mutation: MutationInput<Type>,
): RuleResult {
  const result = rules[mutation.type](context, mutation.args);
  for (const { operation, collection, row } of result.writes) {
    if (operation === 'insert' && getTable(context.data, collection).get(row.id)) {
      throw new DomainError(409, 'id_conflict', `id=${row.id} already exists in ${collection}`);
    }
  }
  return result;
}
