export function toggled<Value>(list: readonly Value[], value: Value): Value[] {
  return list.includes(value)
    ? list.filter(each => each !== value)
    : [...list, value];
}

export function withoutIndex<Value>(
  list: readonly Value[],
  index: number,
): Value[] {
  return list.filter((_, each) => each !== index);
}

/** The values that are there, each once, in order. */
export function distinct(values: (string | null)[]): string[] {
  return [...new Set(values)].filter(value => value !== null).sort();
}
