import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';

const PRODUCT = { screen: 'product-detail', account: 'customer' } as const;

async function openProduct(preview: Preview): Promise<void> {
  await preview.pressButton('Garnet slip dress');
  await preview.waitForText('Delivery included');
}

export const scenarios: Scenario[] = [
  {
    ...PRODUCT,
    state: 'menu-offline',
    async show(preview) {
      await openProduct(preview);
      await preview.goOffline();
      await preview.pressButton('More options');
      await preview.waitForText(/^Block /);
    },
  },
  {
    ...PRODUCT,
    state: 'photo-dragged',
    async show(preview) {
      await openProduct(preview);
      await preview.pressButton(/^Photo 1 of/);
      await preview.page.getByRole('dialog').hover();
      await preview.page.mouse.down();
      const { width = 0, height = 0 } = preview.page.viewportSize() ?? {};
      await preview.page.mouse.move(width / 2, height * 0.7, { steps: 10 });
    },
  },
];
