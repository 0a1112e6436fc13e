import { testPaymentProvider } from './conformance-suite.ts';
import { APPROVED_CARD } from '../support/factories.ts';
import { DECLINED_CARD } from '../support/order-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

testPaymentProvider(() => server.paymentProvider, {
  amountMinor: 10_000,
  currency: 'USD',
  approvedCard: APPROVED_CARD,
  declinedCard: DECLINED_CARD,
  payoutAccount: { holderName: 'Léa Martin', accountNumber: '001234564417' },
});
