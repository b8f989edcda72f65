import swagger from '@fastify/swagger';
import {
  errorResponseSchema,
  idSchema,
  instantSchema,
  MAX_MUTATIONS_PER_REQUEST,
  mutationArgsSchemas,
  mutationRequestSchema,
} from '@weeklane/domain';
import type { FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Api } from './createApi';

const uploadBodySchema = z.object({ file: z.file() });

const mutationSchemas = Object.entries(mutationArgsSchemas).map(([type, args]) =>
  z.object({ id: idSchema, type: z.literal(type), updatedAt: instantSchema, args }),
);
const mutationBodySchema = z.object({ mutations: z.array(z.union(mutationSchemas)).max(MAX_MUTATIONS_PER_REQUEST) });

/** Uploads are streamed and mutations are validated one at a time, so their routes declare less than they require. */
function getDocumentedBody({ consumes, body }: FastifySchema): unknown {
  if (consumes?.includes('multipart/form-data')) {
    return uploadBodySchema;
  }
  return body === mutationRequestSchema ? mutationBodySchema : body;
}

/** `produces` becomes the content type of the 200 response alone, because errors are always JSON. */
function buildDocumentedSchema({ produces, ...schema }: FastifySchema, isPublic = false): FastifySchema {
  const fileContent = Object.fromEntries(produces?.map((contentType) => [contentType, { schema: z.file() }]) ?? []);
  const successResponse = produces ? { 200: { content: fileContent } } : schema.response;
  return {
    ...schema,
    security: isPublic ? [] : [{ sessionToken: [] }],
    body: getDocumentedBody(schema),
    response: Object.assign({ default: errorResponseSchema }, successResponse),
  };
}

/** Collects the route schemas for `api.swagger()`, from which docs/openapi.json is generated. It adds no route. */
export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Weeklane API',
        version: '1.0.0',
        description: 'docs/api.md describes sync, the error codes and the limits.',
      },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) =>
      jsonSchemaTransform({ ...route, schema: buildDocumentedSchema(route.schema, route.route.config?.isPublic) }),
  });
}
