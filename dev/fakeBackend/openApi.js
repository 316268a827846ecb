// The server's OpenAPI document supplies each route's token kind, status and schemas.
import openApiDocument from '../../server/openapi.json';
import {createNotFoundError} from './errors';

const JSON_TYPE = 'application/json';

export const {components} = openApiDocument;

export function resolveSchema(schema) {
  return schema.$ref
    ? components.schemas[schema.$ref.split('/').pop()]
    : schema;
}

function buildQuerySchema(parameters = []) {
  const fields = parameters.filter(parameter => parameter.in === 'query');
  return {
    properties: Object.fromEntries(
      fields.map(({name, schema}) => [name, schema]),
    ),
    required: fields.filter(field => field.required).map(field => field.name),
  };
}

function buildRoute(method, path, operation) {
  const statuses = Object.keys(operation.responses)
    .map(Number)
    .filter(status => status < 300);
  return {
    name: `${method} ${path}`,
    pattern: new RegExp(
      `^${method} ${path.replace(/\{\w+\}/, '([0-9a-f-]{36})')}$`,
    ),
    securityScheme: Object.keys(operation.security?.[0] ?? {})[0],
    statuses,
    querySchema: buildQuerySchema(operation.parameters),
    bodySchema: operation.requestBody?.content[JSON_TYPE]?.schema,
    responseSchema:
      operation.responses[statuses[0]].content?.[JSON_TYPE]?.schema,
  };
}

export const ROUTES = Object.entries(openApiDocument.paths).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(([method, operation]) =>
      buildRoute(method.toUpperCase(), path, operation),
    ),
);

/** Returns the route, and as `id` its path parameter; no route has more than one. */
export function matchRoute(method, pathname) {
  const requestLine = `${method} ${pathname}`;
  const route = ROUTES.find(({pattern}) => pattern.test(requestLine));
  if (!route) {
    throw createNotFoundError(`No route matches ${requestLine}`);
  }
  return {route, id: route.pattern.exec(requestLine)[1]};
}
