import {
  attachmentSchema,
  DomainError,
  idSchema,
  storageUsageSchema,
  uploadQuerySchema,
  type Attachment,
} from '@weeklane/domain';
import contentDisposition from 'content-disposition';
import { z } from 'zod';
import type { Api } from '../http/createApi';
import type { ServerContext } from '../ServerContext';
import { openStoredFile } from '../storage/storedFiles';
import { requireReadableAttachment, sumUsedBytes } from './attachmentQueries';
import { createAttachment } from './createAttachment';
import { receiveFile } from './receiveFile';

function buildDownloadHeaders({ fileName, mimeType, sizeBytes }: Attachment): Record<string, string | number> {
  const asciiFileName = fileName.replace(/[^ -~]/gu, '_');
  return {
    'Content-Type': mimeType,
    'Content-Length': sizeBytes,
    'Content-Disposition': contentDisposition(fileName, { fallback: asciiFileName }),
  };
}

export function registerAttachmentRoutes(api: Api, context: ServerContext): void {
  const { config, database } = context;

  api.post(
    '/tasks/:taskId/attachments',
    {
      schema: {
        summary: 'Attach the multipart field `file` to a task; a retry with the same attachmentId adds nothing',
        consumes: ['multipart/form-data'],
        params: z.object({ taskId: idSchema }),
        querystring: uploadQuerySchema,
        response: { 200: attachmentSchema },
      },
    },
    (request) => {
      const { attachmentId, fileName } = request.query;
      const upload = { id: attachmentId, fileName, taskId: request.params.taskId, uploaderId: request.session.userId };
      return createAttachment(context, upload, (destination) => receiveFile(config, request, destination));
    },
  );

  api.get(
    '/attachments/:attachmentId',
    {
      compress: false,
      schema: { summary: 'Download an attachment', produces: ['*/*'], params: z.object({ attachmentId: idSchema }) },
    },
    async ({ params, session }, reply) => {
      const attachment = await requireReadableAttachment(database, params.attachmentId, session.userId);
      const content = await openStoredFile(config, attachment.storageKey);
      if (!content) {
        throw new DomainError(404, 'attachment_not_found', `attachmentId=${attachment.id} has no stored file`);
      }
      return reply.headers(buildDownloadHeaders(attachment)).send(content);
    },
  );

  api.get(
    '/me/storage',
    {
      schema: {
        summary: 'Get the bytes stored on the boards that the user owns',
        response: { 200: storageUsageSchema },
      },
    },
    async (request) => ({ usedBytes: await sumUsedBytes(database, request.session.userId) }),
  );
}
