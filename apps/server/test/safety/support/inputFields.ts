import { z } from 'zod';
import type { RouteDefinition } from '@netrota/core/api/route';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface InputField {
  /** An array's elements are represented by index 0, as in `['body', 'tasks', 0, 'note']`. */
  path: (string | number)[];
  schema: JsonSchema;
}

function listNestedFields(schema: JsonSchema, path: InputField['path']): InputField[] {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return alternatives.flatMap((alternative) => listNestedFields(alternative, path));
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [{ path, schema }, ...children.flatMap(([key, child]) => listNestedFields(child, [...path, key]))];
}

/** Lists `schema` and each value nested in it. */
export function listFields(rootName: string, schema: z.ZodType): InputField[] {
  const jsonSchema = z.toJSONSchema(schema, {
    io: 'input',
    // zod describes the input of z.stringbool() as any string.
    override: ({ zodSchema, jsonSchema }) => {
      if (zodSchema instanceof z.ZodPipe && zodSchema.out instanceof z.ZodBoolean)
        jsonSchema.type = 'boolean';
    },
  });
  return listNestedFields(jsonSchema, [rootName]);
}

export function listRouteFields(route: RouteDefinition): InputField[] {
  return ['params', 'query', 'body'].flatMap((part) => listFields(part, route[part]));
}
