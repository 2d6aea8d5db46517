const UNDECOMPOSED_LETTERS: Record<string, string> = {ø: 'o', æ: 'ae', ł: 'l', đ: 'd', ß: 'ss'};

/** Lower-cases and removes accents, so that "gdansk" finds "Gdańsk". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øæłđß]/g, letter => UNDECOMPOSED_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

export function matchesSearch(text: string, query: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}
