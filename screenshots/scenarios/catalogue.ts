import { SCROLL_TO_END_DISTANCE, openPosts, openProducts } from '../catalogue-actions.ts';
import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

async function openProductMenu(preview: Preview): Promise<void> {
  await openProducts(preview);
  await preview.pressButton('Options for Ivory wedding gown');
}

export const scenarios: Scenario[] = [
  ...createQueryScenarios({
    screen: 'catalogue',
    account: 'designer',
    routeName: 'listStoreProducts',
    openScreen: openProducts,
    loadedText: 'Emerald wrap gown',
  }),
  {
    screen: 'catalogue',
    state: 'empty',
    account: 'newDesigner',
    async show(preview) {
      await openProducts(preview);
      await preview.waitForText('No products yet');
    },
  },
  {
    screen: 'catalogue',
    state: 'product-menu',
    account: 'designer',
    async show(preview) {
      await openProductMenu(preview);
      await preview.waitForText('View as a customer');
    },
  },
  {
    screen: 'catalogue',
    state: 'delete-product',
    account: 'designer',
    async show(preview) {
      await openProductMenu(preview);
      await preview.pressButton('Delete');
      await preview.waitForText(/will be hidden/);
    },
  },
  {
    screen: 'catalogue',
    state: 'posts',
    account: 'designer',
    async show(preview) {
      await openPosts(preview);
      await preview.waitForText('Hidden');
      await preview.scrollBy(SCROLL_TO_END_DISTANCE);
    },
  },
  {
    screen: 'catalogue',
    state: 'posts-empty',
    account: 'newDesigner',
    async show(preview) {
      await openPosts(preview);
      await preview.waitForText('No posts yet');
    },
  },
  {
    screen: 'catalogue',
    state: 'delete-post',
    account: 'designer',
    async show(preview) {
      await openPosts(preview);
      await preview.pressButton(/^Options for Bias-cut/);
      await preview.pressButton('Delete');
      await preview.waitForText('Delete post');
    },
  },
  {
    screen: 'catalogue',
    state: 'posts-loading',
    account: 'designer',
    setUp: (preview) => preview.holdRequests('listOwnPosts'),
    async show(preview) {
      await openPosts(preview);
      await preview.waitForSkeleton();
    },
  },
  {
    screen: 'catalogue',
    state: 'delete-failed',
    account: 'designer',
    setUp: (preview) => preview.failRequests('deleteProduct'),
    async show(preview) {
      await openProductMenu(preview);
      await preview.pressButton('Delete');
      await preview.pressButton('Delete product');
      await preview.waitForText("Couldn't connect");
    },
  },
];
