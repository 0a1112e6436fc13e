import { CURRENCIES, type Currency } from '@toile/contract';

const COMMON_CODES = ['USD', 'EUR', 'GBP'];

function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .split(/[\s()-]+/);
}

/** The currency of the locale's region, then the common ones. A code starts with its region. */
function listSuggestedCurrencies(locale: string): Currency[] {
  const region = locale.split('-').find((subtag) => /^[A-Z]{2}$/.test(subtag));
  const regionalCodes = CURRENCIES.map(({ code }) => code).filter(
    (code) => code.slice(0, 2) === region,
  );
  return [...regionalCodes, ...COMMON_CODES].flatMap((suggestedCode) =>
    CURRENCIES.filter(({ code }) => code === suggestedCode),
  );
}

/** The currencies in which each word of `searchText` starts a word, suggested ones first. */
export function searchCurrencies(searchText: string, locale: string): Currency[] {
  const prefixes = splitWords(searchText);
  return [...new Set([...listSuggestedCurrencies(locale), ...CURRENCIES])].filter(
    ({ code, name, countries }) => {
      const words = splitWords([code, name, ...countries].join(' '));
      return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
    },
  );
}
