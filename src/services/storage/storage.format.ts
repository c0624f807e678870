const FORMAT_VERSION = 1;

export function encode(value: unknown): string {
  return JSON.stringify({version: FORMAT_VERSION, value});
}

/** Undefined for a value that is absent, damaged or of an unknown version. */
export function decode<Value>(
  stored: string | null | undefined,
): Value | undefined {
  try {
    const {version, value} = JSON.parse(stored ?? '') as {
      version: number;
      value: Value;
    };
    return version === FORMAT_VERSION ? value : undefined;
  } catch {
    return undefined;
  }
}
