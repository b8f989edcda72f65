import { SYNC_SCRIPT } from './001_sync';
import { ACCOUNTS_SCRIPT } from './002_accounts';
import { EVENTS_SCRIPT } from './003_events';
import { BOARDS_SCRIPT } from './004_boards';
import { TASKS_SCRIPT } from './005_tasks';
import { ATTACHMENTS_SCRIPT } from './006_attachments';
import { NOTIFICATIONS_SCRIPT } from './007_notifications';
import { INVITES_SCRIPT } from './008_invites';
import { AVATARS_SCRIPT } from './009_avatars';
import { CALENDAR_FEEDS_SCRIPT } from './010_calendar_feeds';
import { COMMENTS_SCRIPT } from './011_comments';
import { TASK_COUNTER_SCRIPT } from './012_task_counter';
import { SYNC_JSON_SCRIPT } from './013_sync_json';
import { DEFERRED_RESULT_KEY_SCRIPT } from './014_deferred_result_key';
import { TOMBSTONE_CHECK_SCRIPT } from './015_tombstone_check';

/** Applied in name order. A released script never changes; add a new one. */
export const MIGRATION_SCRIPTS: Record<string, string> = {
  '001_sync': SYNC_SCRIPT,
  '002_accounts': ACCOUNTS_SCRIPT,
  '003_events': EVENTS_SCRIPT,
  '004_boards': BOARDS_SCRIPT,
  '005_tasks': TASKS_SCRIPT,
  '006_attachments': ATTACHMENTS_SCRIPT,
  '007_notifications': NOTIFICATIONS_SCRIPT,
  '008_invites': INVITES_SCRIPT,
  '009_avatars': AVATARS_SCRIPT,
  '010_calendar_feeds': CALENDAR_FEEDS_SCRIPT,
  '011_comments': COMMENTS_SCRIPT,
  '012_task_counter': TASK_COUNTER_SCRIPT,
  '013_sync_json': SYNC_JSON_SCRIPT,
  '014_deferred_result_key': DEFERRED_RESULT_KEY_SCRIPT,
  '015_tombstone_check': TOMBSTONE_CHECK_SCRIPT,
};
