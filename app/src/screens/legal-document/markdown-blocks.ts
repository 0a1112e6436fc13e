export interface MarkdownBlock {
  type: 'title' | 'heading' | 'bullet' | 'paragraph';
  text: string;
}

const MARKER_PATTERNS = [
  { type: 'title', pattern: /^#\s+/ },
  { type: 'heading', pattern: /^#{2,6}\s+/ },
  { type: 'bullet', pattern: /^[-*+]\s+/ },
] as const;

/** Reads headings, bullets and paragraphs. Any other Markdown stays as it was typed. */
export function parseMarkdownBlocks(markdown: string): MarkdownBlock[] {
  const blocks: MarkdownBlock[] = [];
  /** The paragraph or bullet that a hard-wrapped line continues. */
  let openBlock: MarkdownBlock | undefined;

  for (const line of markdown.split('\n').map((text) => text.trim())) {
    const marker = MARKER_PATTERNS.find(({ pattern }) => pattern.test(line));
    if (line === '') {
      openBlock = undefined;
    } else if (marker) {
      const block = { type: marker.type, text: line.replace(marker.pattern, '') };
      blocks.push(block);
      openBlock = block.type === 'bullet' ? block : undefined;
    } else if (openBlock) {
      openBlock.text += ` ${line}`;
    } else {
      openBlock = { type: 'paragraph', text: line };
      blocks.push(openBlock);
    }
  }
  return blocks;
}
