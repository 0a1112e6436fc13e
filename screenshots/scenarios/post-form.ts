import { SCROLL_TO_END_DISTANCE, addPhotos, openPosts } from '../catalogue-actions.ts';
import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

async function openNewPost(preview: Preview): Promise<void> {
  await openPosts(preview);
  await preview.pressButton('Add post');
}

async function openPost(preview: Preview): Promise<void> {
  await openPosts(preview);
  await preview.pressButton(/^Bias-cut/);
}

export const scenarios: Scenario[] = [
  ...createQueryScenarios({
    screen: 'post-form',
    account: 'designer',
    routeName: 'getPost',
    openScreen: openPost,
    loadedText: 'Products in this post',
  }),
  {
    screen: 'post-form',
    state: 'new',
    account: 'designer',
    async show(preview) {
      await openNewPost(preview);
      await addPhotos(preview);
      await preview.fillField('Caption', 'Gold silk, new in the studio.');
      await preview.findControl('button', 'Photo 2').waitFor();
    },
  },
  {
    screen: 'post-form',
    state: 'upload-failed',
    account: 'designer',
    setUp: (preview) => preview.failRequests('uploadImage'),
    async show(preview) {
      await openNewPost(preview);
      await addPhotos(preview);
      await preview.waitForText(/2 photos didn't upload/);
    },
  },
  {
    screen: 'post-form',
    state: 'products',
    account: 'designer',
    async show(preview) {
      await openNewPost(preview);
      await preview.findControl('checkbox', 'Gold slip dress').click();
      await preview.scrollBy(SCROLL_TO_END_DISTANCE);
    },
  },
  {
    screen: 'post-form',
    state: 'product-picker',
    account: 'designer',
    async show(preview) {
      await openNewPost(preview);
      await preview.findControl('checkbox', 'Gold slip dress').click();
      await preview.pressButton('All products');
      await preview.waitForText('1 product picked');
    },
  },
  {
    screen: 'post-form',
    state: 'product-no-match',
    account: 'designer',
    async show(preview) {
      await openNewPost(preview);
      await preview.pressButton('All products');
      await preview.fillField('Search products', 'kimono');
      await preview.waitForText('No product found');
    },
  },
  {
    screen: 'post-form',
    state: 'no-products',
    account: 'newDesigner',
    async show(preview) {
      await openNewPost(preview);
      await preview.findText('Add a product').scrollIntoViewIfNeeded();
    },
  },
  {
    screen: 'post-form',
    state: 'hidden',
    account: 'designer',
    async show(preview) {
      await openPosts(preview);
      await preview.findText('Hidden').click();
      await preview.waitForText('This post is hidden');
    },
  },
  {
    screen: 'post-form',
    state: 'not-found',
    account: 'designer',
    setUp: (preview) => preview.failRequests('getPost', 'not_found'),
    async show(preview) {
      await openPost(preview);
      await preview.waitForText('No longer available');
    },
  },
];
