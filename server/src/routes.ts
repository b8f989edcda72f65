import { registerAccountRoutes } from './account/accountRoutes';
import { registerAttachmentRoutes } from './attachments/attachmentRoutes';
import { registerAuthRoutes } from './auth/authRoutes';
import { registerCredentialRoutes } from './auth/credentialRoutes';
import { registerAvatarRoutes } from './avatars/avatarRoutes';
import { registerExportRoute } from './export/exportRoute';
import { registerFeedRoutes } from './feed/feedRoutes';
import type { Api } from './http/createApi';
import { registerHealthRoute } from './http/healthRoute';
import { registerIcsImportRoutes } from './imports/ics/icsImportRoutes';
import { registerTrelloImportRoutes } from './imports/trello/trelloImportRoutes';
import { registerInviteRoutes } from './invites/inviteRoutes';
import { registerNotificationRoutes } from './notifications/notificationRoutes';
import { registerPlanRoutes } from './plans/planRoutes';
import type { ServerContext } from './ServerContext';
import { registerSyncRoutes } from './sync/syncRoutes';
import { registerDeletedTaskRoutes } from './tasks/deletedTaskRoutes';

export function registerRoutes(api: Api, context: ServerContext): void {
  registerHealthRoute(api, context);
  registerAuthRoutes(api, context);
  registerCredentialRoutes(api, context);
  registerSyncRoutes(api, context);
  registerInviteRoutes(api, context);
  registerDeletedTaskRoutes(api, context);
  registerNotificationRoutes(api, context);
  registerAttachmentRoutes(api, context);
  registerPlanRoutes(api, context);
  registerAvatarRoutes(api, context);
  registerExportRoute(api, context);
  registerAccountRoutes(api, context);
  registerIcsImportRoutes(api, context);
  registerTrelloImportRoutes(api, context);
  registerFeedRoutes(api, context);
}
