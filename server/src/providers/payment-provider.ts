import type { Card, PayoutAccount } from '@toile/contract';

export interface Payment {
  paymentRef: string;
  /** `created` until `confirmPayment`; `approved` and `declined` are final. */
  status: 'created' | 'pending' | 'approved' | 'declined';
}

export interface Payout {
  payoutRef: string;
  /** `paid` and `rejected` are final. */
  status: 'pending' | 'paid' | 'rejected';
}

export type PayoutAccountResult = { ok: true; payoutAccountRef: string } | { ok: false };

interface Transfer {
  amountMinor: number;
  currency: string;
  /** Repeating a call with the same key, even concurrently, moves no more money. */
  idempotencyKey: string;
}

/** A method rejects only when the outcome is unknown; a refusal is a result. */
export interface PaymentProvider {
  /** `reference` is the checkout id. A repeated call returns the payment's current status. */
  createPayment(input: Transfer & { reference: string }): Promise<Payment>;
  confirmPayment(input: {
    paymentRef: string;
    card: Card;
    idempotencyKey: string;
  }): Promise<Payment>;
  /** Null if `createPayment` never arrived for `reference`. */
  getPayment(reference: string): Promise<Payment | null>;
  refundPayment(input: Transfer & { paymentRef: string }): Promise<void>;
  createPayoutAccount(account: PayoutAccount): Promise<PayoutAccountResult>;
  /** `reference` is the withdrawal id. */
  createPayout(input: Transfer & { reference: string; payoutAccountRef: string }): Promise<Payout>;
  /** Null if `createPayout` never arrived for `reference`. */
  getPayout(reference: string): Promise<Payout | null>;
}
