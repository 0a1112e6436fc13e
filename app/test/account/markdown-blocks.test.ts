import { expect, test } from '@jest/globals';

import { parseMarkdownBlocks } from '../../src/screens/legal-document/markdown-blocks';

test.each([
  ['# Terms', [{ type: 'title', text: 'Terms' }]],
  ['One\r\nsentence', [{ type: 'paragraph', text: 'One sentence' }]],
  ['- One\n  bullet', [{ type: 'bullet', text: 'One bullet' }]],
  ['#1 <b>rule</b>', [{ type: 'paragraph', text: '#1 <b>rule</b>' }]],
  [
    '## Fees\nTen percent',
    [
      { type: 'heading', text: 'Fees' },
      { type: 'paragraph', text: 'Ten percent' },
    ],
  ],
])('parseMarkdownBlocks reads %j', (markdown, expectedBlocks) => {
  expect(parseMarkdownBlocks(markdown)).toEqual(expectedBlocks);
});
