import { download, redirect, upload } from '@salver/core/api/fields';
import { AGENCY_HEADER, splitRouteKey, type RouteDefinition } from '@salver/core/api/route';
import { rolesWith } from '@salver/core/rules/permissions';
import { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;
type SchemaDirection = 'input' | 'output';

const AGENCY_PARAMETER = {
  name: AGENCY_HEADER,
  in: 'header',
  required: true,
  schema: { type: 'string', format: 'uuid' },
};

const refusalSchema = z.object({
  key: z.string(),
  message: z.string(),
  facts: z.record(z.string(), z.union([z.string(), z.number()])),
  fields: z.record(z.string(), z.looseObject({ key: z.string() })),
});

export function toJsonSchema(schema: z.ZodType, io: SchemaDirection): JsonSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return jsonSchema;
}

function buildContent(schema: z.ZodType, io: SchemaDirection): object {
  if (schema === upload || schema === download) return { 'application/octet-stream': {} };
  return { 'application/json': { schema: toJsonSchema(schema, io) } };
}

function buildParameters(location: 'path' | 'query', schema: z.ZodType | undefined): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = toJsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function buildOperation(route: RouteDefinition): object {
  const { access, summary, body, response } = route;
  const requiresMembership = access !== 'public' && access !== 'account';
  const success =
    response === redirect
      ? { 303: { description: 'Redirect' } }
      : { 200: { description: 'Success', content: buildContent(response, 'output') } };
  return {
    summary,
    description: requiresMembership ? `Roles: ${rolesWith(access).join(', ')}.` : undefined,
    security: access === 'public' ? [] : [{ session: [] }],
    parameters: [
      ...(requiresMembership ? [AGENCY_PARAMETER] : []),
      ...buildParameters('path', route.params),
      ...buildParameters('query', route.query),
    ],
    requestBody: body && { required: true, content: buildContent(body, 'input') },
    responses: { ...success, default: { $ref: '#/components/responses/refusal' } },
  };
}

export function buildOpenApiDocument(
  routes: Record<string, RouteDefinition>,
  serverUrl: string,
): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [key, route] of Object.entries(routes)) {
    const { method, path } = splitRouteKey(key);
    const template = path.replace(/:(\w+)/g, '{$1}');
    paths[template] = { ...paths[template], [method.toLowerCase()]: buildOperation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Salver', version: '1.0.0' },
    servers: [{ url: serverUrl }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        refusal: { description: 'Request refused', content: buildContent(refusalSchema, 'output') },
      },
    },
  };
}
