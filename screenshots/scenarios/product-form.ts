import { addPhotos, openProducts } from '../catalogue-actions.ts';
import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

async function openNewProduct(preview: Preview): Promise<void> {
  await openProducts(preview);
  await preview.pressButton('Add product');
  await preview.waitForText('Lead time');
}

async function openProduct(preview: Preview): Promise<void> {
  await openProducts(preview);
  await preview.pressButton('Emerald wrap gown');
}

export const scenarios: Scenario[] = [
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
    state: 'category-missing',
    account: 'designer',
    async show(preview) {
      await openNewProduct(preview);
      await addPhotos(preview);
      await preview.fillField('Name', 'Silk camisole');
      await preview.fillField('Price', '120');
      await preview.fillField('Lead time', '10');
      await preview.pressButton('Save');
      await preview.waitForText('Choose a category');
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
  {
    screen: 'product-form',
    state: 'timeout',
    account: 'designer',
    setUp: (preview) => preview.holdRequests('updateProduct'),
    async show(preview) {
      await openProduct(preview);
      await preview.fillField('Lead time', '28');
      const request = preview.page.waitForRequest((sent) => sent.method() === 'PATCH');
      await preview.pressButton('Save');
      await request;
      await preview.expireTimeout();
      await preview.waitForText('This is taking too long');
    },
  },
  {
    screen: 'product-form',
    state: 'discard',
    account: 'designer',
    async show(preview) {
      await openProduct(preview);
      await preview.fillField('Name', 'Jade wrap gown');
      await preview.pressButton('Back');
      await preview.waitForText('Discard your changes?');
    },
  },
];
