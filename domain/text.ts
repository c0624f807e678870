const plainLetters: Record<string, string> = {
  ɓ: 'b',
  ɗ: 'd',
  ɖ: 'd',
  ɛ: 'e',
  ƙ: 'k',
  ŋ: 'n',
  ɔ: 'o',
  ƴ: 'y',
};

/** Trims, and drops half an emoji, which has no canonical JSON form. */
export function cleanText(text: string): string {
  return text
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, units =>
      units.length === 2 ? units : '',
    )
    .trim();
}

/**
 * Returns the comparison key of a lot reference, commodity or grade. It ignores case,
 * repeated whitespace, character width, and invisible control and format characters.
 */
export function normalizeKey(text: string): string {
  return text
    .replace(/(?![\t\n\r])[\p{Cc}\p{Cf}]/gu, '')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Drops case, tone marks, hooks and apostrophes, so that "oyo" finds Ọ̀yọ́. */
export function searchable(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’ʼ]/g, '')
    .replace(/[ɓɗɖɛƙŋɔƴ]/g, letter => plainLetters[letter] ?? letter);
}

/** A test of `searchable` text for every word of the query, in any order. */
export function searchFor(query: string): (text: string) => boolean {
  const words = searchable(query).split(/\s+/).filter(Boolean);
  return text => words.every(word => text.includes(word));
}
