import { importResultSchema, type ImportResult } from '@weeklane/domain';
import { rejectUniqueViolation } from '../../database/rejectUniqueViolation';
import type { Api } from '../../http/createApi';
import type { ServerContext } from '../../ServerContext';
import { runSyncTransaction } from '../../sync/SyncTransaction';
import { getUser } from '../../users/accounts';
import { readImportFile } from '../readImportFile';
import { convertEvents } from './conversion/convertEvents';
import { loadImportOwner } from './eventIdentity';
import { ImportWarnings } from './ImportWarnings';
import { parseCalendarFile } from './parsing/parseCalendarFile';
import { saveImportedEvents } from './saveImportedEvents';

async function importCalendarFile(context: ServerContext, userId: string, content: Buffer): Promise<ImportResult> {
  const { timeZone } = await getUser(context.database, userId);
  const warnings = new ImportWarnings();
  const icsEvents = await parseCalendarFile(content, timeZone, warnings);
  const owner = await loadImportOwner(context.database, userId, icsEvents);
  const calendar = await convertEvents(icsEvents, owner, warnings);
  await runSyncTransaction(context, (transaction) => saveImportedEvents(transaction, userId, calendar, warnings)).catch(
    rejectUniqueViolation('id_conflict', 'The id of an imported event is in use by another account'),
  );
  return { importedCount: calendar.events.length, warnings: warnings.listSentences() };
}

export function registerIcsImportRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/imports/ics',
    {
      schema: {
        summary: 'Import an iCalendar file, or a zip of them',
        consumes: ['multipart/form-data'],
        response: { 200: importResultSchema },
      },
    },
    async (request) => {
      const content = await readImportFile(context.database, request);
      return importCalendarFile(context, request.session.userId, content);
    },
  );
}
