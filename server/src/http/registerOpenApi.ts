import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@weeklane/domain';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './createApi';

/** Collects the route schemas for `api.swagger()`, from which docs/openapi.json is generated. It adds no route. */
export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Weeklane API',
        version: '1.0.0',
        description: 'docs/api.md describes sync and the mutation types.',
      },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...route.schema,
          security: route.route.config?.isPublic ? [] : [{ sessionToken: [] }],
          response: Object.assign({ default: errorResponseSchema }, route.schema.response),
        },
      }),
  });
}
