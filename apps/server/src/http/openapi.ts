import swagger from '@fastify/swagger';
import { ACTIONS, COLLECTIONS, EVERYONE } from '@shootday/core';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { App } from '../services';
import { ERROR_SCHEMA, otherReplies } from './route-replies';

const jsonSchema = (schema: z.ZodType): object =>
  z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any', target: 'openapi-3.0' });

/** Every record, and the `args` of every action that a member may send. */
function componentSchemas(): Record<string, object> {
  const records = Object.entries(COLLECTIONS).map(([name, { schema }]) => [`record.${name}`, jsonSchema(schema)]);
  const actions = [...ACTIONS.values()].flatMap(({ type, args, allowed }) => {
    const roles = allowed.filter((role) => EVERYONE.includes(role));
    return roles.length > 0
      ? [[`action.${type}`, { ...jsonSchema(args), description: `The args of ${type}. For: ${roles.join(', ')}.` }]]
      : [];
  });
  return Object.fromEntries([['error', ERROR_SCHEMA], ...records, ...actions]);
}

export async function documentApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Shootday API', version: '1' },
      servers: [{ url: '/' }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(
        // The WebSocket plugin hides its routes.
        route.route.config?.access ? { ...route, schema: { ...route.schema, hide: false } } : route,
      );
      const access = route.route.config?.access;
      const response = { ...(schema?.response as object), ...otherReplies(route.route) };
      const forMembers = Array.isArray(access) && {
        security: [{ session: [] }],
        description: `For: ${access.join(', ')}.`,
      };
      return { url, schema: { ...schema, response, ...forMembers } };
    },
    transformObject(document) {
      if (!('openapiObject' in document)) return document.swaggerObject;
      const { openapiObject } = document;
      return {
        ...openapiObject,
        components: { ...openapiObject.components, schemas: componentSchemas() },
      } as typeof openapiObject;
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
