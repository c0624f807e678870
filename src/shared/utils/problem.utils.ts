/** An error whose message is written for the inspector. */
export class Problem extends Error {}

export function notSaved(): never {
  throw new Problem(
    'Not saved: the phone’s storage may be full. Free some space and try again.',
  );
}

export function messageOf(error: unknown): string {
  return error instanceof Problem
    ? error.message
    : 'That did not work. Try again.';
}
