import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launch-app';
import {
  createCustomer,
  createDesigner,
  createPost,
  createProduct,
  requireSuccess,
  server,
} from '../support/test-server';

export const BIO = 'Cut and sewn to measure.';
export const CAPTION = 'New in the studio.';

/** Opens a customer's feed, which holds one post with one product from Maison Léa. */
export async function launchFeed({ postFields, productFields, isSaved = false } = {}) {
  const designer = await createDesigner(server, { name: 'Maison Léa', deliveryArea: 'France' });
  const product = await createProduct(designer, productFields);
  const post = await createPost(designer, { productIds: [product.id], ...postFields });
  const customer = await createCustomer(server);
  if (isSaved) await requireSuccess(customer.put(`/saved-items/post/${post.id}`));
  const device = await launchApp({ user: customer });
  await screen.findByText('Maison Léa');
  return { designer, customer, product, post, device };
}
