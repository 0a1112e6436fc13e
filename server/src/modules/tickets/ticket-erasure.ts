import type { Context } from '../../context.ts';

const ERASED_REPORT_TEXT = 'The customer has deleted their account.';

/** A designer's ticket for an escalated problem report holds a copy of the customer's text. */
async function eraseEscalatedReportText(context: Context, customerId: string): Promise<void> {
  const { orders, tickets } = context.database;
  const reportedOrders = await orders
    .find({ customerId, 'problemReports.0': { $exists: true } }, { projection: { designerId: 1 } })
    .toArray();
  await tickets.updateMany(
    {
      userId: { $in: reportedOrders.map(({ designerId }) => designerId) },
      orderId: { $in: reportedOrders.map(({ _id }) => _id) },
      idempotencyKey: /:problem-report:/,
    },
    { $set: { body: ERASED_REPORT_TEXT } },
  );
}

/** Deletes the user's tickets, and the copies of the user's content in other users' tickets. */
export async function eraseTickets(context: Context, userId: string): Promise<void> {
  const { tickets } = context.database;
  await Promise.all([
    tickets.deleteMany({ userId }),
    tickets.updateMany(
      { 'reportedContent.authorId': userId },
      { $set: { 'reportedContent.excerpt': '', 'reportedContent.imageUrls': [] } },
    ),
    eraseEscalatedReportText(context, userId),
  ]);
}
