import fc from 'fast-check';
import { anyValueArbitrary, listEdgeValues } from './malformedValues.js';
import { expandSchema } from './openApi.js';

/** Returns every field below `schema`, optional and nested ones included. An array has index 0. */
function listFields(schema, validValue, path) {
  return expandSchema(schema).flatMap(({ properties = {}, items }) =>
    Object.entries(items ? [items] : properties).flatMap(([key, fieldSchema]) => {
      const fieldPath = [...path, key];
      const fieldValue = validValue?.[key];
      const edgeValues = expandSchema(fieldSchema).flatMap(alternative =>
        listEdgeValues(alternative, fieldValue),
      );
      return [{ path: fieldPath, edgeValues }, ...listFields(fieldSchema, fieldValue, fieldPath)];
    }),
  );
}

/** Generates one or two changes to `validInput`. Returns undefined if `schemas` have no field. */
export function createMutationsArbitrary(schemas, validInput) {
  const fieldArbitraries = Object.entries(schemas)
    .flatMap(([location, schema]) => listFields(schema, validInput[location], [location]))
    .map(({ path, edgeValues }) =>
      fc.record({
        path: fc.constant(path),
        value: fc.oneof(
          { arbitrary: fc.constantFrom(...edgeValues), weight: 2 },
          anyValueArbitrary,
        ),
      }),
    );
  return fieldArbitraries.length > 0
    ? fc.array(fc.oneof(...fieldArbitraries), { minLength: 1, maxLength: 2 })
    : undefined;
}

/** Returns a copy of `input` with `value` at `path`. */
export function applyMutation(input, { path: [key, ...remainingPath], value }) {
  if (key === undefined) {
    return value;
  }
  const fieldValue = applyMutation(input?.[key], { path: remainingPath, value });
  if (key === '0') {
    return [fieldValue, ...(Array.isArray(input) ? input.slice(1) : [])];
  }
  return { ...input, [key]: fieldValue };
}

/** Returns a schema for a decoded cursor, whose fields openapi.json does not describe. */
export function inferCursorSchema(value) {
  if (typeof value === 'object' && value !== null) {
    const entries = Object.entries(value).map(([key, item]) => [key, inferCursorSchema(item)]);
    return { properties: Object.fromEntries(entries) };
  }
  return { anyOf: [{ type: typeof value }, { format: 'date' }, { format: 'date-time' }] };
}
