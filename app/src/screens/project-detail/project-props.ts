import type { Order, Role } from '@toile/contract';

export interface ProjectProps {
  order: Order;
  /** The user's part in this order, which does not depend on the app's mode. */
  role: Role;
}

export function getOtherPartyName({ order, role }: ProjectProps): string {
  return role === 'customer' ? order.store.name : order.customer.displayName;
}
