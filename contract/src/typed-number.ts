export type ParseResult<Reason extends string> =
  { ok: true; value: number } | { ok: false; reason: Reason };

/** The zero of Arabic-Indic, Persian, Devanagari, Bengali, Thai, Myanmar and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0x1040, 0xff10];

const BIDI_MARK_PATTERN = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export function removeBidiMarks(text: string): string {
  return text.replace(BIDI_MARK_PATTERN, '');
}

function convertDigitToAscii(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/**
 * Lower-cases `text` and maps its digits, separators, quotes and white space to ASCII. NFKC would
 * not do: it turns "34½" into "341⁄2".
 */
export function normalizeTypedNumber(text: string): string {
  return [...removeBidiMarks(text)]
    .map(convertDigitToAscii)
    .join('')
    .replace(/[٫．]/g, '.')
    .replace(/[٬،，]/g, ',')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”„″]|''/g, '"')
    .replace(/[\u2010-\u2014\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
