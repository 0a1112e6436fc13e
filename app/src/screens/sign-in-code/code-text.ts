import { SIGN_IN_CODE_LENGTH, normalizeTypedNumber } from '@toile/contract';

const WHOLE_CODE_PATTERN = /\d{3}[\s-]?\d{3}/;

/** The digits of the field's new `text`. A pasted whole code replaces `previousCode`. */
export function extractCode(text: string, previousCode: string): string {
  const normalizedText = normalizeTypedNumber(text);
  const insertedText = normalizedText.startsWith(previousCode)
    ? normalizedText.slice(previousCode.length)
    : normalizedText;
  const codeText = WHOLE_CODE_PATTERN.exec(insertedText)?.[0] ?? normalizedText;
  return codeText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
