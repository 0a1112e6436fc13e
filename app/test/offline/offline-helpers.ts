import { screen } from '@testing-library/react-native';

import { waitForSocket } from '../chat/chat-helpers';
import { launchApp } from '../support/launch-app';
import {
  createCustomer,
  createDesigner,
  createOrder,
  createPost,
  server,
} from '../support/test-server';
import { openTab } from '../support/user-actions';

export const CAPTION = 'New in the studio.';
export const PRODUCT_NAME = 'Emerald wrap gown';

/** Opens the feed of a customer who has ordered the product of its one post. */
export async function launchCustomer() {
  const [designer, customer] = await Promise.all([createDesigner(server), createCustomer(server)]);
  const post = await createPost(designer);
  await createOrder(server, { designer, customer, product: post.products[0] });
  const device = await launchApp({ user: customer });
  await screen.findByText(CAPTION);
  await waitForSocket();
  return { designer, customer, post, device };
}

export async function showProjects() {
  await openTab('Projects');
  await screen.findByText('Paid');
}

/** The native view of the first photo that displays the file at `url`, in any size. */
export function getPhoto(url) {
  return screen.root.queryAll(({ props }) => props.source?.[0]?.uri?.includes(url))[0];
}
