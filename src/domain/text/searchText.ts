// Letters that Unicode does not split into a base and an accent.
const BASE_LETTERS: Readonly<Record<string, string>> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};

/** The form in which text is searched: no letter case, accents or spare spaces. */
export function searchText(text: string): string {
  return tidy(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036føłđıßæœς’]/g, (letter) => BASE_LETTERS[letter] ?? '');
}

/** One line, with no spare spaces. */
export function tidy(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Tests a `searchText` for every word of the query, in any order. An empty query needs no test. */
export function matcherFor(query: string): ((searchable: string) => boolean) | undefined {
  const words = searchText(query).split(' ').filter(Boolean);
  return words.length === 0 ? undefined : (searchable) => words.every((word) => searchable.includes(word));
}
