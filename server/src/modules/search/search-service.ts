import { LIMITS, type SearchResults } from '@toile/contract';
import type { Collection, Document, Filter } from 'mongodb';

import type { Context } from '../../context.ts';
import { GROUP_OPTIONS } from '../../persistence/group-options.ts';
import { createSearchTokens } from '../../persistence/search-tokens.ts';
import { createListedPostFilter } from '../posts/post-collection.ts';
import { presentVisiblePosts } from '../posts/post-presenter.ts';
import { createListedProductFilter } from '../products/product-collection.ts';
import { presentProducts } from '../products/product-presenter.ts';
import { presentStoreSummary } from '../stores/store-presenter.ts';
import type { UserDocument } from '../users/user-collection.ts';

/** The most documents of one collection that a search tests against the whole query. */
const MAX_CANDIDATE_COUNT = 5000;
/** Bounds on estimating which token is the most selective. */
const MAX_ESTIMATED_TOKEN_COUNT = 4;
const MAX_ESTIMATED_MATCH_COUNT = 500;

function createPrefixFilter(token: string): Document {
  return { searchTokens: { $regex: `^${token}` } };
}

/** One index scan can use only one token, so this picks the one with the fewest matches. */
async function selectIndexFilter<Schema extends Document>(
  collection: Collection<Schema>,
  tokens: string[],
): Promise<Document | undefined> {
  const filters = tokens
    .toSorted((left, right) => right.length - left.length)
    .slice(0, MAX_ESTIMATED_TOKEN_COUNT)
    .map(createPrefixFilter);
  const matchCounts = await Promise.all(
    filters.map((filter) =>
      collection.countDocuments(filter as Filter<Schema>, {
        limit: MAX_ESTIMATED_MATCH_COUNT,
        ...GROUP_OPTIONS,
      }),
    ),
  );
  return filters[matchCounts.indexOf(Math.min(...matchCounts))];
}

/** Returns matches in index order, which puts whole words before longer words and needs no sort. */
async function findMatches<Schema extends Document>(
  collection: Collection<Schema>,
  tokens: string[],
  listedFilter: Filter<Schema>,
): Promise<Schema[]> {
  // Common tokens can have no document in common, so only a query with several needs a bound.
  const candidateStages =
    tokens.length > 1
      ? [{ $match: await selectIndexFilter(collection, tokens) }, { $limit: MAX_CANDIDATE_COUNT }]
      : [];
  return collection
    .aggregate<Schema>(
      [
        ...candidateStages,
        { $match: { $and: [listedFilter, ...tokens.map(createPrefixFilter)] } },
        { $limit: LIMITS.pageSize },
        { $unset: 'searchTokens' },
      ],
      { hint: { searchTokens: 1 } },
    )
    .toArray();
}

/** A result has, for every word of `query`, a word that starts with it. */
export async function searchCatalogue(
  context: Context,
  user: UserDocument,
  query: string,
): Promise<SearchResults> {
  const tokens = createSearchTokens(query);
  if (tokens.length === 0) return { stores: [], products: [], posts: [] };

  const { database } = context;
  const [stores, products, posts] = await Promise.all([
    findMatches(database.stores, tokens, {
      status: 'open',
      ownerId: { $nin: user.blockedUserIds },
    }),
    findMatches(database.products, tokens, createListedProductFilter(user)).then((documents) =>
      presentProducts(context, user, documents),
    ),
    findMatches(database.posts, tokens, createListedPostFilter(user)).then((documents) =>
      presentVisiblePosts(context, user, documents),
    ),
  ]);
  return {
    stores: stores.map((store) => ({
      ...presentStoreSummary(store),
      categories: store.categories,
    })),
    products,
    posts,
  };
}
