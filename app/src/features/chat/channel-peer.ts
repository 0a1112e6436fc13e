import type { Channel } from '@toile/contract';

interface ChannelPeer {
  userId: string;
  name: string;
  imageUrl: string | null;
}

/** The other member: the store for a customer, and the customer for a designer. */
export function getChannelPeer({ role, store, customer }: Channel): ChannelPeer {
  return role === 'customer'
    ? { userId: store.ownerId, name: store.name, imageUrl: store.bannerUrl }
    : { userId: customer.id, name: customer.displayName, imageUrl: customer.avatarUrl };
}
