import Ajv from 'ajv';
import {createValidationError} from './errors';
import {components, resolveSchema} from './openApi';

const DOCUMENT_KEY = 'openapi';
const bodyValidator = new Ajv({allErrors: true}).addSchema(
  {components},
  DOCUMENT_KEY,
);
const queryValidator = new Ajv({allErrors: true, coerceTypes: true});

const mapValues = (object, mapValue) =>
  Object.fromEntries(
    Object.entries(object).map(([name, value]) => [
      name,
      mapValue(value, name),
    ]),
  );

function assertValid(validator, schema, value) {
  if (!validator.validate(schema, value)) {
    // Reversed, so that each field keeps its first error.
    const entries = validator.errors
      .reverse()
      .map(({dataPath, params, message}) => [
        dataPath.slice(1) ||
          (params.missingProperty ?? params.additionalProperty),
        message,
      ]);
    throw createValidationError(Object.fromEntries(entries));
  }
}

/** Throws a 422 ApiError unless body matches the schema, which is a reference. */
export function assertValidBody({$ref}, body) {
  assertValid(bodyValidator, DOCUMENT_KEY + $ref, body);
}

// A null default is skipped, because a PATCH must leave an omitted field unchanged.
function addDefaults({properties}, value) {
  const defaults = Object.entries(properties)
    .map(([name, property]) => [name, property.default ?? null])
    .filter(([, defaultValue]) => defaultValue !== null);
  return {...Object.fromEntries(defaults), ...value};
}

export function parseBody(schema, rawBody) {
  const body = mapValues(rawBody, (value, name) =>
    typeof value === 'string' && !/password/i.test(name) ? value.trim() : value,
  );
  assertValidBody(schema, body);
  return addDefaults(resolveSchema(schema), body);
}

export function parseQuery(schema, searchParams) {
  const query = Object.fromEntries(searchParams);
  assertValid(queryValidator, schema, query);
  return addDefaults(schema, query);
}

/** Returns the fields of value that the schema declares, with null for an unset one. */
export function serializeValue(schema, value = null) {
  if (value === null) {
    return null;
  }
  const {items, properties} = resolveSchema(schema.anyOf?.[0] ?? schema);
  if (items) {
    return value.map(item => serializeValue(items, item));
  }
  return properties
    ? mapValues(properties, (property, name) =>
        serializeValue(property, value[name]),
      )
    : value;
}
