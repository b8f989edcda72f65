import { PLAN_LIMITS } from '@weeklane/domain';

const ERROR_MESSAGES: Record<string, string> = {
  server_unreachable: 'We can’t reach Weeklane. Check your connection and try again.',
  database_unavailable: 'Weeklane is busy right now. Try again in a moment.',
  rate_limited: 'That was too many tries. Wait a while and try again.',
  invalid_input: 'That contains something Weeklane can’t save.',
  payload_too_large: 'That is too large to send.',
  row_limit: 'There’s no room for more here. Delete something first.',

  invalid_credentials: 'That e-mail and password don’t match.',
  invalid_code: 'That code is wrong or has expired.',
  wrong_password: 'That isn’t your current password.',
  email_taken: 'There’s already an account with this e-mail.',
  session_invalid: 'You’ve been signed out. Sign in again to continue.',

  board_not_found: 'The board was deleted, or you’re no longer a member.',
  board_archived: 'The board is archived, so it can’t be changed.',
  owner_required: 'Only the board’s owner can do that.',
  owner_cannot_leave: 'Transfer ownership or delete the board first.',
  member_not_found: 'That person is no longer on the board.',
  assignee_not_member: 'That person is no longer on the board.',
  invite_invalid: 'Invite no longer valid',
  task_not_found: 'The task was deleted.',
  item_not_found: 'The checklist item was deleted.',
  attachment_not_found: 'The file was removed.',
  comment_not_found: 'The comment was deleted.',
  author_required: 'Only the person who wrote a comment can change it.',
  event_not_found: 'The event was deleted.',
  exception_limit: 'This repeating event has too many one-off changes. Choose “This and following” instead.',
  end_before_start: 'The end can’t be before the start.',
  id_conflict: 'It has already been added.',

  board_limit: `The Free plan has room for ${PLAN_LIMITS.free.maxActiveBoards} active boards.`,
  member_limit: 'The board has as many members as its owner’s plan allows.',
  attachment_size_limit: 'The file is larger than your plan allows.',
  storage_limit: 'The board owner’s storage is full.',

  camera_denied: 'Weeklane isn’t allowed to use the camera. You can allow it in your phone’s settings.',
  camera_unavailable: 'The camera isn’t available right now.',
  file_unreadable: 'That file couldn’t be read. Try another one.',
  file_unwritable: 'The file couldn’t be saved. Free up some space on your phone and try again.',
  file_unopenable: 'No app on your phone could open that file.',
  download_failed: 'The file couldn’t be downloaded. Please try again.',

  purchase_failed: 'The store reported a problem. Check your payment method and try again.',
  purchase_not_verified: 'We couldn’t confirm it with the store. Try Restore purchases in a moment.',
  invalid_avatar: 'That photo can’t be used. Choose another one.',

  owned_boards_changed: 'You still own a board that wasn’t in the list. Check the list, then try again.',
  account_deletion_pending: 'That person is deleting their account, so they can’t own a board.',

  invite_not_found: 'That invite has already been used or revoked.',
  recipient_board_limit: 'The new owner has no room for another board. They can archive one or get Pro.',
};

/** Maps the code of a DomainError to the user's words. */
export function getErrorMessage(errorCode: string): string {
  return ERROR_MESSAGES[errorCode] ?? 'Something went wrong. Please try again.';
}
