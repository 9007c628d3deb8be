import type { z } from 'zod';

/** A fault in a source file, as opposed to a bug in the compiler. One fault per message line. */
export class ContentError extends Error {}

export function getErrorMessage(error: unknown): string {
  return String((error as { message?: string }).message ?? error);
}

/** Runs `action` and prefixes each line of its `ContentError` with `location`. */
export async function withLocation<Result>(
  location: string,
  action: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    if (error instanceof ContentError) {
      throw new ContentError(error.message.replace(/^/gm, () => `${location}: `));
    }
    throw error;
  }
}

export function throwIfAny(faults: string[]): void {
  if (faults.length > 0) {
    throw new ContentError(faults.join('\n'));
  }
}

/** Maps `items` in order, and reports the `ContentError`s of all of them together. */
export async function mapCollectingErrors<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const faults: string[] = [];
  for (const [index, item] of items.entries()) {
    try {
      results.push(await mapItem(item, index));
    } catch (error) {
      if (!(error instanceof ContentError)) {
        throw error;
      }
      faults.push(error.message);
    }
  }
  throwIfAny(faults);
  return results;
}

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'invalid_type' && issue.input === undefined) {
    return 'required field is missing';
  }
  if (issue.code === 'invalid_type' && issue.expected === 'string') {
    return `expected a string, received ${JSON.stringify(issue.input)}; quote the value`;
  }
  return issue.message;
}

export function parseWithSchema<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value, { reportInput: true });
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `${issue.path.join('.') || 'top level'}: ${describeIssue(issue)}`,
    );
    throw new ContentError(lines.join('\n'));
  }
  return result.data;
}
