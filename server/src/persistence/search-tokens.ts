import { removeDuplicates } from './ids.ts';

/** Latin and Arabic diacritics. Other scripts use combining marks as letters, so they stay. */
const DIACRITIC_PATTERN = /[\u0300-\u036f\u064b-\u0652]/g;
const APOSTROPHE_PATTERN = /['’]/g;
const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;

/** Letters that Unicode does not decompose into a base letter and a diacritic. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Lower-cases `text` and removes its accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** The distinct folded words of `texts`. A token has no regular expression metacharacters. */
export function createSearchTokens(...texts: string[]): string[] {
  const foldedText = foldText(texts.join(' ')).replace(APOSTROPHE_PATTERN, '');
  return removeDuplicates(foldedText.match(WORD_PATTERN) ?? []);
}

/** Matches documents that have a token starting with each word of `query`; all without a query. */
export function createSearchFilter(query: string | undefined): {
  searchTokens?: { $all: RegExp[] };
} {
  if (!query) return {};
  // An empty $all matches nothing, which is right for a query without letters or digits.
  return {
    searchTokens: { $all: createSearchTokens(query).map((token) => new RegExp(`^${token}`)) },
  };
}
