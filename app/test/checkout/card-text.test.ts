import { expect, test } from '@jest/globals';

import { cardFormSchema } from '../../src/features/checkout/card-form-schema';
import {
  findCardBrand,
  formatCardNumber,
  formatExpiry,
  formatSecurityCode,
} from '../../src/features/checkout/card-text';

test.each([
  ['4242', '4242'],
  ['42424', '4242 4'],
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  [' 4242  4242 4242 4242 ', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
  ['3782', '3782'],
  ['٤٢٤٢٤', '4242 4'],
])('the card number %j is shown as %j', (text, expectedText) => {
  expect(formatCardNumber(text)).toBe(expectedText);
});

test.each([
  ['4242', 'Visa'],
  ['5555', 'Mastercard'],
  ['2223', 'Mastercard'],
  ['3782', 'Amex'],
  ['5061', 'Verve'],
  ['9999', undefined],
])('a card that starts with %s has the brand %s', (text, expectedName) => {
  expect(findCardBrand(text)?.name).toBe(expectedName);
});

test.each([
  ['1', '1'],
  ['4', '04'],
  ['042', '04 / 2'],
  ['04 / ', '04'],
  ['1/29', '01 / 29'],
  ['04 / 202', '04 / 202'],
  ['04/2029', '04 / 29'],
  ['04 / 291', '04 / 29'],
])('the expiry %j is shown as %j', (text, expectedText) => {
  expect(formatExpiry(text)).toBe(expectedText);
});

test('a security code keeps its first four digits', () => {
  expect(formatSecurityCode('1 2345')).toBe('1234');
});

test.each([
  ['number', '4242 4242 4242 4241'],
  ['number', '4242'],
  ['expiry', '01 / 21'],
  ['expiry', '13 / 60'],
  ['securityCode', '12'],
])('a card with the %s %j is refused', (name, text) => {
  const card = { number: '4242 4242 4242 4242', expiry: '12 / 60', securityCode: '123' };

  const { error } = cardFormSchema.safeParse({ ...card, [name]: text });

  expect(error.issues.map(({ path }) => path)).toEqual([[name]]);
});
