import { FAQ_TOPICS, type FaqTopic } from './faq-topics';

/** Apostrophes are dropped, so that "doesnt" and the keyboard's curly "doesn’t" both match. */
function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** The topics with only the entries in which each word of `searchText` starts a word. */
export function searchFaq(searchText: string): FaqTopic[] {
  const prefixes = splitWords(searchText);
  return FAQ_TOPICS.map(({ title, entries }) => ({
    title,
    entries: entries.filter(({ question, answer }) => {
      const words = splitWords(`${title} ${question} ${answer}`);
      return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
    }),
  })).filter(({ entries }) => entries.length > 0);
}
