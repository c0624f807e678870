import * as logger from 'firebase-functions/logger';
import type {Context} from 'hono';
import {bodyLimit} from 'hono/body-limit';
import {HTTPException} from 'hono/http-exception';
import type {ZodError, ZodType} from 'zod';

const statuses = {
  invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  suspended: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  wrong_type: 415,
  too_many: 429,
  internal: 500,
  unavailable: 503,
} as const;

/** An answer of "no", with a message that is fit to show to the caller. */
export class Refusal extends Error {
  constructor(
    readonly code: keyof typeof statuses,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function invalid(field: string, problem: string): Refusal {
  return new Refusal('invalid', `${field}: ${problem}`, field);
}

export function describeIssues({
  issues,
}: ZodError): {field: string; problem: string}[] {
  return issues.slice(0, 5).map(({path, message}) => ({
    field: path.join('.').slice(0, 100) || 'body',
    problem: message.slice(0, 200),
  }));
}

export function invalidInput(error: ZodError): Refusal {
  const issues = describeIssues(error);
  const message = issues
    .map(({field, problem}) => `${field}: ${problem}`)
    .join('; ');
  return new Refusal('invalid', message, issues[0]?.field);
}

export function parseInput<Value>(
  schema: ZodType<Value>,
  input: unknown,
): Value {
  const parsed = schema.safeParse(input);
  if (!parsed.success) {
    throw invalidInput(parsed.error);
  }
  return parsed.data;
}

export function found<Value>(value: Value | undefined, what: string): Value {
  if (value === undefined) {
    throw new Refusal('not_found', `There is no such ${what}.`);
  }
  return value;
}

export function limitBody(maxSize: number) {
  return bodyLimit({
    maxSize,
    onError() {
      throw new Refusal(
        'too_large',
        `The body is over the limit of ${maxSize / 1024} KB.`,
      );
    },
  });
}

export function bearerOf(context: Context): string {
  return (
    /^Bearer\s+(\S+)\s*$/i.exec(
      context.req.header('Authorization') ?? '',
    )?.[1] ?? ''
  );
}

/** Logs where an error arose. Its message stays out: it can quote what a caller sent. */
export function logFailure(event: string, error: unknown): void {
  const {name, code, stack} = error as NodeJS.ErrnoException;
  const frames = stack?.split('\n').filter(line => /^\s+at /.test(line));
  logger.write({severity: 'ERROR', message: event, name, code, frames});
}

function refusalFor(error: Error): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof HTTPException && error.status === 415) {
    return new Refusal(
      'wrong_type',
      'Send the body as Content-Type: application/json.',
    );
  }
  if (error instanceof HTTPException && error.status === 400) {
    return invalid('body', 'Must be JSON');
  }
  logFailure('request failed', error);
  return new Refusal('internal', 'The server had a fault. Try again.');
}

export function answerRefusal(error: Error, context: Context): Response {
  const {code, message, field} = refusalFor(error);
  return context.json({error: {code, message, field}}, statuses[code]);
}

export function answerUnknownRoute(context: Context): Response {
  return answerRefusal(
    new Refusal('not_found', 'There is no such route.'),
    context,
  );
}
