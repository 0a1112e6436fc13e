import {
  SAVED_POSTS,
  SAVED_PRODUCTS,
  TICKETS,
  WISHLIST_PRODUCTS,
} from './data/customer-account.ts';
import { CUSTOMERS, type CustomerKey } from './data/customers.ts';
import {
  type SeedContext,
  requireUser,
  requireValue,
  setDaysAgo,
  setHoursAgo,
} from './seed-context.ts';
import { createMeasurementSet } from '../../src/modules/measurement-sets/measurement-set-service.ts';
import { saveItem } from '../../src/modules/saved-items/saved-item-service.ts';
import { createTicket, markTicketSeen } from '../../src/modules/tickets/ticket-service.ts';
import {
  addWishlistItem,
  setWishlistVisibility,
} from '../../src/modules/wishlists/wishlist-service.ts';

const NEWEST_SET_DAYS_AGO = 10;

export async function seedMeasurementSets(context: SeedContext): Promise<void> {
  for (const [account, { sets }] of Object.entries(CUSTOMERS)) {
    const user = await requireUser(context, account as CustomerKey);
    for (const [setIndex, set] of sets.entries()) {
      setDaysAgo(context, NEWEST_SET_DAYS_AGO * (setIndex + 1));
      const { id } = await createMeasurementSet(context, user, { customValues: [], ...set });
      if (setIndex === 0) context.measurementSetIds.set(account, id);
    }
  }
}

export async function seedCustomerAccount(context: SeedContext): Promise<void> {
  const user = await requireUser(context, 'customer');
  const userId = user._id;

  for (const [index, key] of SAVED_POSTS.entries()) {
    setHoursAgo(context, index + 1);
    await saveItem(context, userId, { kind: 'post', targetId: requireValue(context.postIds, key) });
  }
  for (const [index, key] of SAVED_PRODUCTS.entries()) {
    setDaysAgo(context, index + 1);
    await saveItem(context, userId, {
      kind: 'product',
      targetId: requireValue(context.productIds, key),
    });
  }
  for (const [index, key] of WISHLIST_PRODUCTS.entries()) {
    setDaysAgo(context, index + 1);
    await addWishlistItem(context, userId, requireValue(context.productIds, key));
  }
  await setWishlistVisibility(context, userId, true);

  for (const { daysAgo, status, reply, ...fields } of TICKETS) {
    setDaysAgo(context, daysAgo);
    const { id } = await createTicket(context, user, fields);
    // No service answers a ticket: staff run this update in the database console.
    await context.database.tickets.updateOne({ _id: id }, { $set: { status, reply } });
    if (status === 'closed') await markTicketSeen(context, userId, id);
  }
}
