import document from '../../server/openapi.json';

/** Each operation of the OpenAPI document, with its method, its path and strict, inlined schemas. */
export const OPERATIONS = Object.entries(inlineSchemas(document.paths)).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    parameters: [],
    ...operation,
    method: method.toUpperCase(),
    path,
  })),
);

/** Returns the path parameters, or null unless text matches a template such as '/jobs/{id}'. */
export function matchTemplate(template, text) {
  const match = text.match(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  return match && { ...match.groups };
}

/** The document sorts a literal path before the template that also matches it. */
export function findOperation({ method, path }) {
  return OPERATIONS.find(
    (operation) => operation.method === method && matchTemplate(operation.path, path),
  );
}

/** Resolves $ref and allOf, so that each object schema can refuse the fields that it does not list. */
function inlineSchemas(node) {
  if (typeof node !== 'object' || node === null) return node;
  if (Array.isArray(node)) return node.map(inlineSchemas);
  if (node.$ref) return inlineSchemas(document.components.schemas[node.$ref.split('/').at(-1)]);
  if (node.allOf) return inlineSchemas(node.allOf).reduce(mergeSchemas);

  const entries = Object.entries(node).map(([key, child]) => [key, inlineSchemas(child)]);
  return {
    ...(node.properties && { additionalProperties: false }),
    ...Object.fromEntries(entries),
  };
}

function mergeSchemas(base, extension) {
  if (base.oneOf) {
    const oneOf = base.oneOf.map((variant) => mergeSchemas(variant, extension));
    return { type: 'object', discriminator: { propertyName: 'type' }, oneOf };
  }
  return {
    ...base,
    properties: { ...base.properties, ...extension.properties },
    required: [...(base.required ?? []), ...(extension.required ?? [])],
  };
}
