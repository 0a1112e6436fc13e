export interface WishlistDocument {
  /** The owner's user id. A user with no document has an empty, private wishlist. */
  _id: string;
  isPublic: boolean;
  items: { productId: string; addedAt: Date }[];
}
