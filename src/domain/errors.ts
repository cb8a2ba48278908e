import type { z } from 'zod';

/** A refusal by a product rule. `message` is user-facing text; `field` is the input's path. */
export class DomainError extends Error {
  readonly field: string | undefined;

  constructor(message: string, field?: string) {
    super(message);
    this.name = 'DomainError';
    this.field = field;
  }
}

/** Returns the parsed `input`, or throws a DomainError for the first issue. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new DomainError(issue?.message ?? 'Check what you entered', issue?.path.join('.'));
}
