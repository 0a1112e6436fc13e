import { ERASED_CUSTOMER_DETAILS } from './order-collection.ts';
import type { Context } from '../../context.ts';

/** What the designer wrote on an order, which can identify either party. */
const ERASED_DESIGNER_CONTENT = {
  trackingNote: '',
  progressUpdates: [],
  'problemReports.$[].response': null,
};

export async function eraseCustomerOrderDetails(
  context: Context,
  customerId: string,
): Promise<void> {
  await context.database.orders.updateMany(
    { customerId },
    {
      $set: {
        ...ERASED_CUSTOMER_DETAILS,
        ...ERASED_DESIGNER_CONTENT,
        hasDeletedParty: true,
        replacedMeasurementSnapshots: [],
        'problemReports.$[].text': '',
        'problemReports.$[].images': [],
      },
      $unset: { 'problemReports.$[].inputHash': true },
    },
  );
}

/** Each customer keeps their own address, notes and measurements on the order. */
export async function eraseStoreOrderDetails(context: Context, storeId: string): Promise<void> {
  await context.database.orders.updateMany(
    { storeId },
    { $set: { ...ERASED_DESIGNER_CONTENT, hasDeletedParty: true } },
  );
}
