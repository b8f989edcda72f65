import { requireWritableBoard } from '../boards/permissions';
import { DomainError } from '../common/DomainError';
import type { MutationArgs } from '../sync/mutationSchemas';
import type { RuleContext, RuleResult } from '../sync/rules';

export function deleteAttachment(
  { data, actorId }: RuleContext,
  { boardId, attachmentId, cancelsUpload }: MutationArgs['deleteAttachment'],
): RuleResult {
  requireWritableBoard(data, boardId, actorId);
  const attachment = data.attachments.get(attachmentId);
  if (!attachment && cancelsUpload) {
    return { writes: [] };
  }
  if (attachment?.boardId !== boardId) {
    throw new DomainError(
      404,
      'attachment_not_found',
      `attachmentId=${attachmentId} does not exist on boardId=${boardId}`,
    );
  }
  return { writes: [{ operation: 'delete', collection: 'attachments', row: attachment }] };
}
