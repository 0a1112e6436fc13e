import type { ReportedKind } from '@toile/contract';

import type { ReportedContent } from './ticket-collection.ts';
import { createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { VISIBLE_POST_FILTER } from '../posts/post-collection.ts';
import { VISIBLE_PRODUCT_FILTER } from '../products/product-collection.ts';

type ContentCopy = Omit<ReportedContent, 'kind' | 'targetId'>;

/** Resolves to null if the target does not exist or `userId` cannot see it. */
type ContentFinder = (
  context: Context,
  targetId: string,
  userId: string,
) => Promise<ContentCopy | null>;

const CONTENT_FINDERS: Record<ReportedKind, ContentFinder> = {
  async post({ database }, targetId) {
    const post = await database.posts.findOne({ _id: targetId, ...VISIBLE_POST_FILTER });
    if (!post) return null;
    const imageUrls = post.images.map(({ url }) => url);
    return { authorId: post.ownerId, excerpt: post.caption, imageUrls };
  },

  async product({ database }, targetId) {
    const product = await database.products.findOne({ _id: targetId, ...VISIBLE_PRODUCT_FILTER });
    if (!product) return null;
    const excerpt = `${product.name}\n${product.description}`;
    return { authorId: product.ownerId, excerpt, imageUrls: product.images.map(({ url }) => url) };
  },

  async store({ database }, targetId) {
    const store = await database.stores.findOne({ _id: targetId, status: 'open' });
    if (!store) return null;
    const imageUrls = store.bannerUrl ? [store.bannerUrl] : [];
    return { authorId: store.ownerId, excerpt: `${store.name}\n${store.bio}`, imageUrls };
  },

  async review({ database }, targetId) {
    const review = await database.reviews.findOne({ _id: targetId });
    return review && { authorId: review.authorId, excerpt: review.text, imageUrls: [] };
  },

  async message({ database }, targetId, userId) {
    const message = await database.messages.findOne({ _id: targetId, isErased: false });
    if (!message) return null;
    const channel = await database.channels.findOne({
      _id: message.channelId,
      $or: [{ customerId: userId }, { designerId: userId }],
    });
    const imageUrls = message.image ? [message.image.url] : [];
    return channel && { authorId: message.senderId, excerpt: message.text, imageUrls };
  },
};

export async function requireReportedContent(
  context: Context,
  userId: string,
  { kind, targetId }: Pick<ReportedContent, 'kind' | 'targetId'>,
): Promise<ReportedContent> {
  const content = await CONTENT_FINDERS[kind](context, targetId, userId);
  if (!content) throw createNotFoundError(`Reported ${kind}`, targetId);
  return { kind, targetId, ...content };
}
