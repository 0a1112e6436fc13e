import type { Message } from '@toile/contract';

/** The message's text, or what stands for it if it has none. */
export function describeMessage({ text, isErased }: Message): string {
  if (isErased) return 'This message was removed';
  return text === '' ? 'Photo' : text;
}
