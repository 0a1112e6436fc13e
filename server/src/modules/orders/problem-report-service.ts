import {
  LIMITS,
  type ProblemKind,
  type ProblemReport,
  type ProblemReportFields,
} from '@toile/contract';
import type { MatchKeysAndValues } from 'mongodb';

import { createItemFields, findExistingItem } from './embedded-idempotency.ts';
import type { OrderDocument, ProblemReportDocument } from './order-collection.ts';
import { notifyOrderUpdate } from './order-notifications.ts';
import { type Actor, getRole } from './order-parties.ts';
import { presentProblemReport } from './order-presenter.ts';
import { requireOrder, requireOwnOrder, updateOrder } from './order-service.ts';
import { isInReportPeriod } from './report-period.ts';
import { ApiError, createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { shareImages } from '../media/attachment-service.ts';
import { createLinkedTicket } from '../tickets/ticket-service.ts';
import type { UserDocument } from '../users/user-collection.ts';

interface ReportLocator {
  orderId: string;
  reportId: string;
}

const TICKET_SUBJECT_PREFIXES: Record<ProblemKind, string> = {
  fit: 'Fit problem',
  not_received: 'Order not received',
  overdue: 'Overdue order',
  other: 'Order problem',
};

function requireReport(order: OrderDocument, reportId: string): ProblemReportDocument {
  const report = order.problemReports.find(({ id }) => id === reportId);
  if (!report) throw createNotFoundError('Problem report', reportId);
  return report;
}

function assertReportOpen(report: ProblemReportDocument): void {
  if (report.status === 'open') return;
  throw new ApiError('problem_report_not_allowed', `Problem report ${report.id} is closed`);
}

function assertReportAllowed(order: OrderDocument, time: Date): void {
  if (order.hasOpenReport) {
    throw new ApiError('problem_report_open', `Order ${order._id} has an open problem report`);
  }
  if (!isInReportPeriod(order, time)) {
    const message = `Order ${order._id} is outside its report period`;
    throw new ApiError('problem_report_not_allowed', message);
  }
  if (order.problemReports.length >= LIMITS.orderProblemReportCount) {
    const message = `Order ${order._id} has ${LIMITS.orderProblemReportCount} problem reports`;
    throw new ApiError('limit_exceeded', message);
  }
}

export async function openProblemReport(
  context: Context,
  user: UserDocument,
  orderId: string,
  input: ProblemReportFields,
  idempotencyKey?: string,
): Promise<ProblemReport> {
  const order = await requireOwnOrder(context, user, orderId, 'customer');
  const { status, problemReports } = order;
  const itemFields = createItemFields(idempotencyKey, input);
  const existingReport = findExistingItem(problemReports, itemFields);
  if (existingReport) return presentProblemReport(existingReport);
  const createdAt = context.clock.getTime();
  assertReportAllowed(order, createdAt);

  const parties = { ownerId: user._id, readerUserId: order.designerId };
  const report: ProblemReportDocument = {
    ...itemFields,
    kind: input.kind,
    text: input.text,
    images: await shareImages(context, parties, 'imageUrls', input.imageUrls),
    status: 'open',
    response: null,
    escalatedAt: null,
    closedAt: null,
    createdAt,
  };
  const updatedOrder = await updateOrder(context, {
    actor: 'customer',
    filter: { _id: orderId, status, problemReports: { $size: problemReports.length } },
    update: { $set: { hasOpenReport: true }, $push: { problemReports: report } },
  });
  // A concurrent report or status change came first; the checks apply to its result.
  if (!updatedOrder) return openProblemReport(context, user, orderId, input, idempotencyKey);

  const text = 'The customer reported a problem with this order.';
  await notifyOrderUpdate(context, updatedOrder, { actor: 'customer', text });
  return presentProblemReport(report);
}

interface ReportUpdate {
  actor: Actor;
  /** Conditions on the report besides being open. They make a repeated request change nothing. */
  conditions?: Record<string, unknown>;
  changes: MatchKeysAndValues<OrderDocument>;
  pushText: string;
}

/** Returns the report as stored afterwards, whether or not the update applied. */
async function updateOpenReport(
  context: Context,
  { orderId, reportId }: ReportLocator,
  { actor, conditions, changes, pushText }: ReportUpdate,
): Promise<ProblemReportDocument> {
  const reportFilter = { ...conditions, id: reportId, status: 'open' };
  const order = await updateOrder(context, {
    actor,
    filter: { _id: orderId, problemReports: { $elemMatch: reportFilter } },
    update: { $set: changes },
  });
  if (order) await notifyOrderUpdate(context, order, { actor, text: pushText });
  return requireReport(order ?? (await requireOrder(context, orderId)), reportId);
}

export async function answerProblemReport(
  context: Context,
  user: UserDocument,
  locator: ReportLocator,
  text: string,
): Promise<ProblemReport> {
  await requireOwnOrder(context, user, locator.orderId, 'designer');
  const report = await updateOpenReport(context, locator, {
    actor: 'designer',
    conditions: { 'response.text': { $ne: text } },
    changes: { 'problemReports.$.response': { text, createdAt: context.clock.getTime() } },
    pushText: 'The designer answered your problem report.',
  });
  assertReportOpen(report);
  return presentProblemReport(report);
}

async function closeReport(
  context: Context,
  locator: ReportLocator,
  actor: Actor,
): Promise<ProblemReport> {
  const report = await updateOpenReport(context, locator, {
    actor,
    changes: {
      hasOpenReport: false,
      'problemReports.$.status': 'closed',
      'problemReports.$.closedAt': context.clock.getTime(),
    },
    pushText: 'The problem report on this order was closed.',
  });
  return presentProblemReport(report);
}

export async function closeProblemReport(
  context: Context,
  user: UserDocument,
  locator: ReportLocator,
): Promise<ProblemReport> {
  await requireOwnOrder(context, user, locator.orderId, 'customer');
  return closeReport(context, locator, 'customer');
}

/** For support: closes the order's open report. */
export async function closeOpenProblemReport(
  context: Context,
  orderId: string,
): Promise<ProblemReport> {
  const { problemReports } = await requireOrder(context, orderId);
  const report = problemReports.find(({ status }) => status === 'open');
  if (!report) throw createNotFoundError('An open problem report of order', orderId);
  return closeReport(context, { orderId, reportId: report.id }, 'support');
}

export async function escalateProblemReport(
  context: Context,
  user: UserDocument,
  locator: ReportLocator,
): Promise<ProblemReport> {
  const order = await requireOwnOrder(context, user, locator.orderId);
  const report = requireReport(order, locator.reportId);
  assertReportOpen(report);
  // The ticket comes first, so `escalatedAt` never claims a ticket that a crash prevented.
  await createLinkedTicket(context, {
    ...locator,
    userId: user._id,
    subject: `${TICKET_SUBJECT_PREFIXES[report.kind]}: ${order.product.name}`,
    body: report.text,
  });
  const escalatedReport = await updateOpenReport(context, locator, {
    actor: getRole(order, user._id),
    conditions: { escalatedAt: null },
    changes: { 'problemReports.$.escalatedAt': context.clock.getTime() },
    pushText: 'The problem report on this order was sent to support.',
  });
  return presentProblemReport(escalatedReport);
}
