import type { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/**
 * Parses `environment`, in which an empty variable counts as unset. It throws one error that lists
 * every problem, followed by `otherProblems`. The message quotes no value, because values hold secrets.
 */
export function readConfig<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
  otherProblems: string[] = [],
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = schema.safeParse(variables, {
    error: ({ input }) => (input === undefined ? 'is required' : undefined),
  });
  if (parsed.success && otherProblems.length === 0) return parsed.data;
  const variableProblems =
    parsed.error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`) ?? [];
  throw new Error(['Invalid configuration:', ...variableProblems, ...otherProblems].join('\n- '));
}
