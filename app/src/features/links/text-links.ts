const URL_CANDIDATE_PATTERN = /\bhttps?:\/\/[^\s<>"“”]+/gi;
/**
 * Requires an ASCII host and no credentials, so that the host that is displayed is the one that
 * opens. Invisible format characters (`Cf`) could reorder the displayed text.
 */
const WEB_URL_PATTERN = /^https?:\/\/[a-z\d-]+(\.[a-z\d-]+)+(:\d+)?([/?#]\P{Cf}*)?$/iu;
/** Punctuation and emoji that belong to the sentence around a URL. */
const TRAILING_TEXT_PATTERN = /[^\p{L}\p{M}\p{N}/=_()#+-]+$/u;

export interface TextSegment {
  text: string;
  isUrl: boolean;
}

/** A closing parenthesis is kept only if the URL also has an opening one. */
function trimUrl(candidate: string): string {
  const url = candidate.replace(TRAILING_TEXT_PATTERN, '');
  const hasUnmatchedParenthesis = url.split(')').length > url.split('(').length;
  return url.endsWith(')') && hasUnmatchedParenthesis ? trimUrl(url.slice(0, -1)) : url;
}

/** Separates the http and https URLs from the rest. Joined again, the segments equal `text`. */
export function splitAtUrls(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(URL_CANDIDATE_PATTERN)) {
    const url = trimUrl(match[0]);
    if (!WEB_URL_PATTERN.test(url)) continue;
    segments.push({ text: text.slice(startIndex, match.index), isUrl: false });
    segments.push({ text: url, isUrl: true });
    startIndex = match.index + url.length;
  }
  segments.push({ text: text.slice(startIndex), isUrl: false });
  return segments;
}

/** The distinct URLs of `text`, in order. */
export function listUrls(text: string): string[] {
  const urlSegments = splitAtUrls(text).filter(({ isUrl }) => isUrl);
  return [...new Set(urlSegments.map((segment) => segment.text))];
}
