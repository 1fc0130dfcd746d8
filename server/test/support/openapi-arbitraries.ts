import { readFileSync } from 'node:fs';
import type {
  OpenAPIObject,
  OperationObject,
  ParameterObject,
  ReferenceObject,
  RequestBodyObject,
  SchemaObject,
} from '@nestjs/swagger';
import * as fc from 'fast-check';

const document: OpenAPIObject = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

export const invalidValue = fc.constantFrom<unknown>(
  null,
  true,
  [],
  {},
  [[null]],
  -1,
  1.5,
  2 ** 31,
  1e308,
  '',
  ' ',
  'NaN',
  '\0',
  '\ud83d',
  "'",
  '%',
  '0000-01-01',
  '2026-02-30',
  'é'.repeat(1500),
);
const date = fc.date({
  noInvalidDate: true,
  min: new Date('0000-01-01'),
  max: new Date('9999-12-31'),
});
const STRING_FORMATS: Record<string, fc.Arbitrary<string>> = {
  uuid: fc.uuid(),
  date: date.map((value) => value.toISOString().slice(0, 10)),
  'date-time': date.map((value) => value.toISOString()),
};

export function listOperations() {
  return Object.entries(document.paths).flatMap(([path, item]) =>
    Object.entries<OperationObject>({ ...item } as Record<string, OperationObject>).map(
      ([method, operation]) => ({ method: method.toUpperCase(), path, operation }),
    ),
  );
}

/** Generates requests that follow the operation's schemas, except for a few invalid values. */
export function createRequestArbitrary(path: string, operation: OperationObject) {
  const parameters = (operation.parameters ?? []) as ParameterObject[];
  const values = parameters.map(({ schema = {}, required }) =>
    fc.option(createValueArbitrary(schema, 3), { nil: undefined, freq: required ? 1000 : 2 }),
  );
  const url = fc
    .tuple(...values)
    .map((parameterValues) => buildUrl(path, parameters, parameterValues));
  return fc.record({ url, content: createContentArbitrary(operation) });
}

function buildUrl(path: string, parameters: ParameterObject[], values: unknown[]) {
  const query = new URLSearchParams();
  let url = path;
  for (const [index, parameter] of parameters.entries()) {
    const text = String(values[index]).toWellFormed();
    if (parameter.in === 'path') url = url.replace(`{${parameter.name}}`, encodeURIComponent(text));
    if (parameter.in === 'query' && values[index] !== undefined) query.set(parameter.name, text);
  }
  return `${url}?${query}`;
}

function createContentArbitrary(operation: OperationObject) {
  const content = (operation.requestBody as RequestBodyObject | undefined)?.content ?? {};
  const [type, media] = Object.entries(content)[0] ?? [];
  if (type === undefined) return fc.constant(undefined);
  const body = fc.oneof(
    {
      weight: 20,
      arbitrary: createValueArbitrary(media?.schema ?? {}, 12).map((value) =>
        JSON.stringify(value),
      ),
    },
    { weight: 3, arbitrary: fc.uint8Array().map((bytes) => Buffer.from(bytes)) },
    { weight: 1, arbitrary: fc.constant('a'.repeat(20_000_000)) },
  );
  return fc.record({ type: fc.constant(type), body });
}

function createValueArbitrary(
  schema: SchemaObject | ReferenceObject,
  validWeight: number,
): fc.Arbitrary<unknown> {
  if ('$ref' in schema) {
    const component = document.components!.schemas![schema.$ref.split('/').at(-1)!]!;
    return createValueArbitrary(component, validWeight);
  }
  return fc.oneof(
    { weight: validWeight, arbitrary: createValidArbitrary(schema, validWeight) },
    { weight: 1, arbitrary: invalidValue },
  );
}

function createValidArbitrary(schema: SchemaObject, validWeight: number): fc.Arbitrary<unknown> {
  const createChild = (child: SchemaObject | ReferenceObject) =>
    createValueArbitrary(child, validWeight);
  const variants = schema.allOf ?? schema.anyOf ?? schema.oneOf;
  if (variants) return fc.oneof(...variants.map(createChild));
  if (schema.enum) return fc.constantFrom(...schema.enum);

  switch (schema.type) {
    case 'object': {
      const properties = Object.entries(schema.properties ?? {});
      return fc.record(
        Object.fromEntries(properties.map(([name, child]) => [name, createChild(child)])),
      );
    }
    case 'array':
      return fc.array(createChild(schema.items ?? {}), { maxLength: 3 });
    case 'integer':
    case 'number':
      return fc.integer({
        min: Math.ceil(schema.minimum ?? 0),
        max: Math.floor(schema.maximum ?? 1000),
      });
    case 'boolean':
      return fc.boolean();
    default:
      return STRING_FORMATS[schema.format ?? ''] ?? fc.string({ unit: 'binary' });
  }
}
