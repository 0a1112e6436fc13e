import { z } from 'zod';

/** The statuses of a fulfilled order, in sequence. */
export const ORDER_PROGRESS_STATUSES = [
  'paid',
  'confirmed',
  'in_progress',
  'ready',
  'shipped',
  'completed',
] as const;

export const ORDER_STATUSES = [...ORDER_PROGRESS_STATUSES, 'cancelled'] as const;

export const orderStatusSchema = z.enum(ORDER_STATUSES);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const roleSchema = z.enum(['customer', 'designer']);
export type Role = z.infer<typeof roleSchema>;

export const PAST_ORDER_STATUSES: readonly OrderStatus[] = ['completed', 'cancelled'];
export const ACTIVE_ORDER_STATUSES: readonly OrderStatus[] = ORDER_STATUSES.filter(
  (status) => !PAST_ORDER_STATUSES.includes(status),
);

/** The customer may correct the measurements until cutting starts. */
export const CORRECTABLE_STATUSES: readonly OrderStatus[] = ['paid', 'confirmed'];

/** An order that stays `paid` for this many days is cancelled and refunded. */
export const CONFIRMATION_PERIOD_DAYS = 7;

/** How far ahead the designer may set `dueDate` on confirming. */
export const MAX_DUE_DATE_DAYS = 365;

const TRANSITIONS: Record<Role, Partial<Record<OrderStatus, readonly OrderStatus[]>>> = {
  designer: {
    paid: ['confirmed', 'cancelled'],
    confirmed: ['in_progress', 'cancelled'],
    in_progress: ['ready'],
    ready: ['shipped'],
    shipped: ['completed'],
  },
  customer: {
    paid: ['cancelled'],
    shipped: ['completed'],
  },
};

export function getNextStatuses(role: Role, status: OrderStatus): readonly OrderStatus[] {
  return TRANSITIONS[role][status] ?? [];
}

export function getSourceStatuses(role: Role, targetStatus: OrderStatus): OrderStatus[] {
  return ORDER_STATUSES.filter((status) => getNextStatuses(role, status).includes(targetStatus));
}
