import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createId } from '../../src/persistence/ids.ts';

const POLL_OPTIONS = { timeout: 30_000, interval: 500 };

/** Declares the tests that every PaymentProvider must pass. `fixtures` is the processor's test data. */
export function testPaymentProvider(getProvider, fixtures) {
  const { amountMinor, currency, approvedCard, declinedCard, payoutAccount } = fixtures;

  function buildTransfer(fields) {
    return { amountMinor, currency, idempotencyKey: randomUUID(), ...fields };
  }

  async function getPaymentStatus(reference) {
    return (await getProvider().getPayment(reference)).status;
  }

  async function createConfirmedPayment(card) {
    const reference = createId();
    const creation = buildTransfer({ reference });
    const { paymentRef } = await getProvider().createPayment(creation);
    const confirmation = { paymentRef, card, idempotencyKey: randomUUID() };
    const result = await getProvider().confirmPayment(confirmation);
    await expect.poll(() => getPaymentStatus(reference), POLL_OPTIONS).not.toBe('pending');
    return { reference, paymentRef, creation, confirmation, result };
  }

  async function buildPayout() {
    const { payoutAccountRef } = await getProvider().createPayoutAccount(payoutAccount);
    return buildTransfer({ reference: createId(), payoutAccountRef });
  }

  test('getPayment returns null for an unknown reference', async () => {
    expect(await getProvider().getPayment(createId())).toBeNull();
  });

  test('getPayment finds a new payment by reference, as created', async () => {
    const reference = createId();

    const { paymentRef } = await getProvider().createPayment(buildTransfer({ reference }));

    expect(await getProvider().getPayment(reference)).toEqual({ paymentRef, status: 'created' });
  });

  test('concurrent createPayment calls with one key return one payment', async () => {
    const creation = buildTransfer({ reference: createId() });

    const [first, second] = await Promise.all(
      [1, 2].map(() => getProvider().createPayment(creation)),
    );

    expect(second.paymentRef).toBe(first.paymentRef);
  });

  test.each([
    ['approved', approvedCard],
    ['declined', declinedCard],
  ])('confirmPayment resolves, and the payment becomes %s', async (expectedStatus, card) => {
    const { reference, result } = await createConfirmedPayment(card);

    expect(['pending', expectedStatus]).toContain(result.status);
    expect(await getPaymentStatus(reference)).toBe(expectedStatus);
  });

  test("a repeated createPayment returns the payment's current status", async () => {
    const { paymentRef, creation } = await createConfirmedPayment(approvedCard);

    expect(await getProvider().createPayment(creation)).toEqual({ paymentRef, status: 'approved' });
  });

  test('a decline is final, even if the confirmation is repeated with another card', async () => {
    const { reference, confirmation } = await createConfirmedPayment(declinedCard);

    await Promise.allSettled([
      getProvider().confirmPayment({ ...confirmation, card: approvedCard }),
    ]);

    expect(await getPaymentStatus(reference)).toBe('declined');
  });

  test('a repeated refundPayment resolves', async () => {
    const { paymentRef } = await createConfirmedPayment(approvedCard);
    const refund = buildTransfer({ paymentRef });
    await getProvider().refundPayment(refund);

    await expect(getProvider().refundPayment(refund)).resolves.toBeUndefined();
  });

  test('a refunded payment remains approved', async () => {
    const { reference, paymentRef } = await createConfirmedPayment(approvedCard);

    await getProvider().refundPayment(buildTransfer({ paymentRef }));

    expect(await getPaymentStatus(reference)).toBe('approved');
  });

  test('payoutAccountRef does not contain the account number', async () => {
    const result = await getProvider().createPayoutAccount(payoutAccount);

    expect(result).toEqual({
      ok: true,
      payoutAccountRef: expect.not.stringContaining(payoutAccount.accountNumber),
    });
  });

  test('getPayout returns null for an unknown reference', async () => {
    expect(await getProvider().getPayout(createId())).toBeNull();
  });

  test('concurrent createPayout calls with one key return one payout', async () => {
    const payout = await buildPayout();

    const [first, second] = await Promise.all([1, 2].map(() => getProvider().createPayout(payout)));

    expect(second.payoutRef).toBe(first.payoutRef);
  });

  test('getPayout finds an accepted payout by reference', async () => {
    const payout = await buildPayout();

    const { payoutRef } = await getProvider().createPayout(payout);

    expect(await getProvider().getPayout(payout.reference)).toEqual({
      payoutRef,
      status: expect.stringMatching(/^(pending|paid)$/),
    });
  });
}
