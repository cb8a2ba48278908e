import { z } from 'zod';

export const errorResponseSchema = z
  .object({ error: z.object({ code: z.string(), message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Returns the first issue as "path: message". */
export function describeValidationError({ issues: [issue] }: z.ZodError, rootName: string): string {
  return `${issue?.path.join('.') || rootName}: ${issue?.message}`;
}
