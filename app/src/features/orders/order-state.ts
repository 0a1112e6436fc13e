import {
  ACTIVE_ORDER_STATUSES,
  CORRECTABLE_STATUSES,
  type Order,
  type OrderStatus,
  type ProblemReport,
} from '@toile/contract';

export function isOrderActive({ status }: Order): boolean {
  return ACTIVE_ORDER_STATUSES.includes(status);
}

/** Whether `dueDate` still applies: the order is active and has not shipped. */
export function isAwaitingShipment(order: Order): boolean {
  return isOrderActive(order) && order.status !== 'shipped';
}

export function findOpenReport({ problemReports }: Order): ProblemReport | undefined {
  return problemReports.find(({ status }) => status === 'open');
}

export function findStatusTime({ statusHistory }: Order, status: OrderStatus): string | undefined {
  return statusHistory.find((entry) => entry.status === status)?.at;
}

/** When the order entered its current status. */
export function getStatusChangeTime(order: Order): string {
  return findStatusTime(order, order.status) ?? order.createdAt;
}

export function calculateEarningsMinor({ amountMinor, feeMinor }: Order): number {
  return amountMinor - feeMinor;
}

export function canCorrectMeasurements({ status }: Order): boolean {
  return CORRECTABLE_STATUSES.includes(status);
}
