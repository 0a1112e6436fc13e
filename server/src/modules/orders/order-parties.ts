import type { Role } from '@toile/contract';

import type { OrderDocument } from './order-collection.ts';

/** Who changes an order: a party, the confirmation timeout, or support staff. */
export type Actor = Role | 'timeout' | 'support';

export const ROLES: readonly Role[] = ['customer', 'designer'];

/** `userId` must be a party to `order`. */
export function getRole(order: OrderDocument, userId: string): Role {
  return order.customerId === userId ? 'customer' : 'designer';
}

export function getPartyId(order: OrderDocument, role: Role): string {
  return role === 'customer' ? order.customerId : order.designerId;
}

export function getOtherRoles(actor: Actor): Role[] {
  return ROLES.filter((role) => role !== actor);
}
