import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import { findOperation, matchTemplate } from './operations';

const JSON_TYPE = 'application/json';
const bodyAjv = addFormats(new Ajv({ validateSchema: false, discriminator: true }));
// Every parameter is text in a URL.
const parameterAjv = addFormats(new Ajv({ validateSchema: false, coerceTypes: true }));

/** Describes each way in which a request differs from the OpenAPI document. */
export function findRequestViolations({ method, path, query, body }) {
  const operation = findOperation({ method, path });
  if (!operation) return [`${method} ${path} is not an operation`];

  return [
    ...findParameterViolations(operation, 'path', matchTemplate(operation.path, path)),
    ...findParameterViolations(operation, 'query', query ?? {}),
    ...findBodyViolations(operation.requestBody?.content, body),
  ].map((violation) => `${method} ${path}: ${violation}`);
}

/** Describes each way in which the response to request differs from the OpenAPI document. */
export function findResponseViolations(request, { status, body }) {
  const { responses } = findOperation(request);
  const response = status >= 400 ? responses.default : responses[status];
  if (!response) return [`status ${status} is not documented`];
  return findBodyViolations(response.content, body);
}

function findParameterViolations(operation, location, values) {
  const parameters = operation.parameters.filter((parameter) => parameter.in === location);
  const missingNames = parameters
    .filter(({ name, required }) => required && !(name in values))
    .map(({ name }) => name);
  // axios omits a parameter that is null or undefined.
  const sentEntries = Object.entries(values).filter(([, value]) => (value ?? null) !== null);

  return [
    ...missingNames.map((name) => `${location} parameter ${name} is missing`),
    ...sentEntries.flatMap(([name, value]) => {
      const schema = parameters.find((parameter) => parameter.name === name)?.schema;
      if (!schema) return [`${location} parameter ${name} is unknown`];
      return findSchemaViolations(parameterAjv, schema, String(value), name);
    }),
  ];
}

function findBodyViolations(content, body) {
  if (content?.[JSON_TYPE])
    return findSchemaViolations(bodyAjv, content[JSON_TYPE].schema, body, 'body');
  if (content) return body === undefined ? ['body is missing'] : [];
  return body === undefined ? [] : ['body is not expected'];
}

function findSchemaViolations(ajv, schema, value, name) {
  if (ajv.validate(schema, value)) return [];
  return ajv.errors.map(
    ({ instancePath, message, params }) =>
      `${name}${instancePath} ${message} ${JSON.stringify(params)}`,
  );
}
