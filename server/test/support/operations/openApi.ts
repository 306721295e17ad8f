import { readFileSync } from 'node:fs';

const document = JSON.parse(
  readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'),
);

function buildParameterSchema(parameters, location) {
  const entries = parameters
    .filter(parameter => parameter.in === location)
    .map(({ name, schema }) => [name, schema]);
  return { properties: Object.fromEntries(entries) };
}

function toOperation(path, method, { operationId, parameters = [], requestBody }) {
  const [mediaType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const inputSchemas = {
    params: buildParameterSchema(parameters, 'path'),
    query: buildParameterSchema(parameters, 'query'),
    body: content?.schema ?? {},
  };
  return { operationId, method, path, mediaType, inputSchemas };
}

/** Every operation in openapi.json. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, definition]) => toOperation(path, method, definition)),
);

/** Returns the alternatives of `schema`, with `$ref`, `anyOf` and `allOf` resolved. */
export function expandSchema(schema) {
  if (schema.$ref) {
    return expandSchema(document.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  return (schema.anyOf ?? schema.allOf)?.flatMap(expandSchema) ?? [schema];
}

function toText(value) {
  return typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value));
}

/** An array becomes a repeated field, and undefined is omitted. */
function toFormEntries(fields) {
  return Object.entries(fields).flatMap(([name, value]) =>
    value === undefined ? [] : [value].flat().map(item => [name, toText(item)]),
  );
}

/** Encodes `input` as `operation` declares, and sends it with `client`. */
export function sendRequest(client, { method, path, mediaType }, input) {
  const { params, query = {}, body } = input;
  const pathname = path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(toText(params[name])));
  const request = client[method](`${pathname}?${new URLSearchParams(toFormEntries(query))}`);
  if (body === undefined) {
    return request;
  }
  if (mediaType === 'multipart/form-data') {
    for (const [name, value] of Object.entries(body)) {
      if (Buffer.isBuffer(value)) {
        request.attach(name, value, 'upload');
      } else {
        toFormEntries({ [name]: value }).forEach(entry => request.field(...entry));
      }
    }
    return request;
  }
  const isJson = mediaType === 'application/json';
  return request.send(isJson ? body : String(new URLSearchParams(toFormEntries(body))));
}
