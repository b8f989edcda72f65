import { recordAttempt, type AttemptLimit } from '../auth/attemptLimits';
import type { Api } from '../http/createApi';
import type { ServerContext } from '../ServerContext';
import { createZipStream } from './createZipStream';
import { generateExportEntries } from './generateExportEntries';

const EXPORT_LIMIT: AttemptLimit = { name: 'exportsPerUser', maxCount: 10, windowMinutes: 60 };

export function registerExportRoute(api: Api, context: ServerContext): void {
  api.get(
    '/me/export',
    {
      exposeHeadRoute: false,
      schema: { summary: "Download a zip of the user's data and uploaded files", produces: ['application/zip'] },
    },
    async ({ session }, reply) => {
      await recordAttempt(context.database, EXPORT_LIMIT, session.userId);
      return reply
        .type('application/zip')
        .header('Content-Disposition', 'attachment; filename="weeklane-export.zip"')
        .send(createZipStream(generateExportEntries(context, session.userId)));
    },
  );
}
