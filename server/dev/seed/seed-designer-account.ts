import { ADDED_CLIENTS, WITHDRAWALS } from './data/designer-account.ts';
import { MAISON_VERTE } from './data/stores/maison-verte.ts';
import { type SeedContext, requireUser, setDaysAgo } from './seed-context.ts';
import { createClient } from '../../src/modules/clients/client-service.ts';
import { createMeasurementSet } from '../../src/modules/measurement-sets/measurement-set-service.ts';
import { updateStore } from '../../src/modules/stores/store-service.ts';
import { requireStoreId } from '../../src/modules/users/user-service.ts';
import { processWithdrawals } from '../../src/modules/withdrawals/payout-service.ts';
import { requestWithdrawal } from '../../src/modules/withdrawals/withdrawal-service.ts';
import { REJECTED_PAYOUT_ACCOUNT_NUMBER } from '../fake-payment-provider.ts';

export async function seedClients(context: SeedContext): Promise<void> {
  const designer = await requireUser(context, 'designer');
  for (const { daysAgo, sets, ...fields } of ADDED_CLIENTS) {
    setDaysAgo(context, daysAgo);
    const { id: clientId } = await createClient(context, designer, fields);
    for (const set of sets) {
      await createMeasurementSet(context, designer, { customValues: [], ...set, clientId });
    }
  }
}

export async function seedWithdrawals(context: SeedContext): Promise<void> {
  const designer = await requireUser(context, 'designer');
  for (const { daysAgo, amountMinor, isRejected } of WITHDRAWALS) {
    const accountNumber = isRejected
      ? REJECTED_PAYOUT_ACCOUNT_NUMBER
      : MAISON_VERTE.payoutAccountNumber;
    const payoutAccount = { holderName: designer.displayName, accountNumber };
    await updateStore(context, designer, requireStoreId(designer), { payoutAccount });

    setDaysAgo(context, daysAgo);
    await requestWithdrawal(context, designer, amountMinor, undefined);
    setDaysAgo(context, daysAgo - 1);
    await processWithdrawals(context);
  }
}
