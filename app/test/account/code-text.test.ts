import { expect, test } from '@jest/globals';

import { extractCode } from '../../src/screens/sign-in-code/code-text';

test.each([
  ['042 917', '', '042917'],
  ['042-917', '', '042917'],
  ['٠٤٢٩١٧', '', '042917'],
  ['Your code is 042917. It expires in 10 minutes.', '', '042917'],
  ['12042 917', '12', '042917'],
  ['042917', '04', '042917'],
  ['0429175', '042917', '042917'],
  ['04x', '04', '04'],
  ['04', '042', '04'],
])('extractCode reads %j after %j as %j', (text, previousCode, expectedCode) => {
  expect(extractCode(text, previousCode)).toBe(expectedCode);
});
