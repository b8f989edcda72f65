import { open } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import { attachmentSchema, idSchema, storageUsageSchema, uploadQuerySchema, type Attachment } from '@weeklane/domain';
import contentDisposition from 'content-disposition';
import { z } from 'zod';
import type { Api } from '../http/createApi';
import type { ServerContext } from '../ServerContext';
import { getStoragePath } from '../storage/getStoragePath';
import { requireReadableAttachment, sumUsedBytes } from './attachmentQueries';
import { createAttachment } from './createAttachment';
import { receiveFile } from './receiveFile';

const idParamsSchema = z.object({ id: idSchema });

function buildDownloadHeaders({ fileName, mimeType, sizeBytes }: Attachment): Record<string, string | number> {
  const asciiFileName = fileName.replace(/[^ -~]/gu, '_');
  return {
    'Content-Type': mimeType,
    'Content-Length': sizeBytes,
    'Content-Disposition': contentDisposition(fileName, { fallback: asciiFileName }),
    'Cache-Control': 'private, no-store',
  };
}

function registerUploadRoute(api: Api, context: ServerContext): void {
  api.post(
    '/tasks/:id/attachments',
    {
      schema: {
        summary: 'Attach the multipart field `file` to a task; a retry with the same attachmentId adds nothing',
        consumes: ['multipart/form-data'],
        params: idParamsSchema,
        querystring: uploadQuerySchema,
        response: { 200: attachmentSchema },
      },
    },
    (request) => {
      const { attachmentId, fileName } = request.query;
      const upload = { id: attachmentId, fileName, taskId: request.params.id, uploaderId: request.session.userId };
      return createAttachment(context, upload, (destination) => receiveFile(context.config, request, destination));
    },
  );
}

export function registerAttachmentRoutes(api: Api, context: ServerContext): void {
  const { config, database } = context;

  api.register(async (uploadApi: Api) => {
    await uploadApi.register(multipart);
    registerUploadRoute(uploadApi, context);
  });

  api.get(
    '/attachments/:id',
    { compress: false, schema: { summary: 'Download an attachment', params: idParamsSchema } },
    async (request, reply) => {
      const attachment = await requireReadableAttachment(database, request.params.id, request.session.userId);
      const file = await open(getStoragePath(config, attachment.storageKey));
      return reply.headers(buildDownloadHeaders(attachment)).send(file.createReadStream());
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
