import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

const PHOTOS = ['dresses-gold-slip.webp', 'dresses-gold-slip-detail.webp'];
const SCROLL_TO_END_DISTANCE = 3000;

function openProducts(preview: Preview): Promise<void> {
  return preview.openTab('Catalogue');
}

async function openPosts(preview: Preview): Promise<void> {
  await openProducts(preview);
  await preview.openTab('Posts');
}

async function openNewProduct(preview: Preview): Promise<void> {
  await openProducts(preview);
  await preview.pressButton('Add product');
  await preview.waitForText('Lead time');
}

async function openProduct(preview: Preview): Promise<void> {
  await openProducts(preview);
  await preview.pressButton('Emerald wrap gown');
}

async function openNewPost(preview: Preview): Promise<void> {
  await openPosts(preview);
  await preview.pressButton('Add post');
}

async function addPhotos(preview: Preview): Promise<void> {
  await preview.pressButton('Add photos');
  await preview.pickPhotos(...PHOTOS);
}

async function openProductMenu(preview: Preview): Promise<void> {
  await openProducts(preview);
  await preview.pressButton('Options for Ivory wedding gown');
}

const catalogueScenarios: Scenario[] = [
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
];

const productFormScenarios: Scenario[] = [
  ...createQueryScenarios({
    screen: 'product-form',
    account: 'designer',
    routeName: 'getProduct',
    openScreen: openProduct,
    loadedText: 'Lead time',
  }),
  { screen: 'product-form', state: 'new', account: 'newDesigner', show: openNewProduct },
  {
    screen: 'product-form',
    state: 'variants',
    account: 'designer',
    async show(preview) {
      await openProduct(preview);
      await preview.findText('Option 2').scrollIntoViewIfNeeded();
    },
  },
  {
    screen: 'product-form',
    state: 'errors',
    account: 'newDesigner',
    async show(preview) {
      await openNewProduct(preview);
      await addPhotos(preview);
      await preview.fillField('Price', '19.999');
      await preview.pressButton('Save');
      await preview.waitForText('Enter a name');
    },
  },
  {
    screen: 'product-form',
    state: 'uploading',
    account: 'newDesigner',
    setUp: (preview) => preview.holdRequests('uploadImage'),
    async show(preview) {
      await openNewProduct(preview);
      await addPhotos(preview);
      await preview.waitForText('Uploading…');
    },
  },
  {
    screen: 'product-form',
    state: 'photo-menu',
    account: 'designer',
    async show(preview) {
      await openProduct(preview);
      await preview.pressButton('Photo 2');
      await preview.waitForText('Make cover');
    },
  },
  {
    screen: 'product-form',
    state: 'photo-source',
    account: 'newDesigner',
    async show(preview) {
      await openNewProduct(preview);
      await preview.pressButton('Add photos');
      await preview.waitForText('Take a photo');
    },
  },
  {
    screen: 'product-form',
    state: 'camera-refused',
    account: 'newDesigner',
    // A browser has no camera permission to refuse, so its file input throws Android's refusal.
    setUp: (preview) =>
      preview.page.addInitScript(`HTMLInputElement.prototype.dispatchEvent = () => {
        throw { code: 'ERR_USER_REJECTED_PERMISSIONS' };
      }`),
    async show(preview) {
      await openNewProduct(preview);
      await preview.pressButton('Add photos');
      await preview.pressButton('Take a photo');
      await preview.waitForText('Open Settings');
    },
  },
  {
    screen: 'product-form',
    state: 'not-found',
    account: 'designer',
    setUp: (preview) => preview.failRequests('getProduct', 'not_found'),
    async show(preview) {
      await openProduct(preview);
      await preview.waitForText('No longer available');
    },
  },
];

const postFormScenarios: Scenario[] = [
  {
    screen: 'post-form',
    state: 'default',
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
];

export const scenarios = [...catalogueScenarios, ...productFormScenarios, ...postFormScenarios];
