import { expect, test } from '@jest/globals';

import { listUrls, splitAtUrls } from '../../src/features/links/text-links';

test.each([
  ['See https://example.com/a?b=1#c', ['https://example.com/a?b=1#c']],
  ['Http://Example.com:8080', ['Http://Example.com:8080']],
  ['https://a.example, or https://b.example!', ['https://a.example', 'https://b.example']],
  ['https://a.example https://a.example', ['https://a.example']],
  ['(see https://example.com/silk).', ['https://example.com/silk']],
  ['https://example.com/Toile_(fabric)', ['https://example.com/Toile_(fabric)']],
  ['https://example.com/aṣọ🧵', ['https://example.com/aṣọ']],
])('listUrls finds the URLs in %j', (text, expectedUrls) => {
  expect(listUrls(text)).toEqual(expectedUrls);
});

test.each([
  'example.com',
  'https://',
  'javascript:alert(1)',
  'file:///photo.jpg',
  'tel:123456',
  'toile://posts/1',
  'https://toile.example@other.example',
  'https://ex\u0430mple.com',
  'https://example.com/\u202Egpj.exe',
])('listUrls finds no URL in %j', (text) => {
  expect(listUrls(text)).toEqual([]);
});

test('splitAtUrls keeps markup around a URL as text', () => {
  expect(splitAtUrls('[Pay here](https://example.com) <b>now</b>')).toEqual([
    { text: '[Pay here](', isUrl: false },
    { text: 'https://example.com', isUrl: true },
    { text: ') <b>now</b>', isUrl: false },
  ]);
});
