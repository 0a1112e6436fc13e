import { expect, test } from '@jest/globals';

import { createMoneyTextSchema } from '../../src/features/money/money-text-schema';
import { describeAmount, describeBalance } from '../../src/screens/withdraw/balance-text';

test.each([
  ['', 'USD', 'Enter an amount'],
  ['9.99', 'USD', 'The minimum is $10.00'],
  ['19.999', 'USD', 'Use 2 decimals or fewer'],
  ['1500.5', 'JPY', 'Enter a whole amount'],
  ['€20', 'USD', 'Enter the amount in USD'],
  ['-20', 'USD', "The amount can't be negative"],
])('the amount "%s" in %s is refused with "%s"', (text, currency, expectedMessage) => {
  const result = createMoneyTextSchema(currency, { minimumMinor: 1000 }).safeParse(text);

  expect(result.error.issues).toMatchObject([{ message: expectedMessage }]);
});

test.each([
  [9000, 9000, 0, 'All of it can be paid now.'],
  [9000, 0, 0, 'It can be paid from 22 January 2040.'],
  [9000, 4000, 0, '$40.00 can be paid now. The rest can be paid from 22 January 2040.'],
  [9000, 4000, 5000, '$40.00 can be paid now. $50.00 is on hold while a problem report is open.'],
  [-500, 0, 0, 'A refund took your balance below zero. New earnings repay it.'],
])(
  'a balance of %i with %i payable and %i held reads "%s"',
  (availableMinor, payableMinor, heldMinor, expectedText) => {
    const balance = { availableMinor, payableMinor, heldMinor, currency: 'USD' };

    const text = describeBalance({ ...balance, fullyPayableAt: '2040-01-22T12:00:00Z' });

    expect(text).toBe(expectedText);
  },
);

test.each([
  ['40', 4000, 'Minimum $10.00'],
  ['40.01', 4000, 'This would be paid later, all at once. To be paid now, enter up to $40.00.'],
  ['40.01', 999, 'Minimum $10.00'],
])('the amount %s with %i payable has the hint "%s"', (amountText, payableMinor, expectedText) => {
  const balance = { availableMinor: 9000, payableMinor, currency: 'USD' };

  expect(describeAmount(amountText, balance)).toBe(expectedText);
});
