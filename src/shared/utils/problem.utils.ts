/** An error whose message is written for the inspector. */
export class Problem extends Error {}

export function messageOf(error: unknown): string {
  return error instanceof Problem
    ? error.message
    : 'That did not work. Try again.';
}
