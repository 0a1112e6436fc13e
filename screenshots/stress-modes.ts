// Changes that `--long-text` and `--large-text` apply once a scenario shows its state.
import { LIMITS } from '@toile/contract';
import type { Page } from 'playwright-core';

const MIXED_SCRIPT_TEXT =
  'Aṣọ-òkè Ìbàdàn hand-woven ceremonial wear बनारसी रेशम साड़ी قفطان مغربي مطرز 🧵✨ ';
const LARGE_AMOUNT_MINOR = 1_250_000_000;
const REFETCH_DELAY_MS = 1500;

const TEXT_LENGTHS: Record<string, number> = {
  address: LIMITS.addressLength,
  bio: LIMITS.storeBioLength,
  body: LIMITS.ticketBodyLength,
  caption: LIMITS.postCaptionLength,
  deliveryArea: LIMITS.deliveryAreaLength,
  description: LIMITS.productDescriptionLength,
  displayName: LIMITS.displayNameLength,
  label: LIMITS.measurementLabelLength,
  name: LIMITS.productNameLength,
  notes: LIMITS.orderNotesLength,
  subject: LIMITS.ticketSubjectLength,
  text: LIMITS.orderUpdateTextLength,
};

function lengthenValue(this: object, key: string, value: unknown): unknown {
  if (key === 'currency') return 'NGN';
  if (/^(price|amount|available|earned|payable)Minor$/.test(key)) return LARGE_AMOUNT_MINOR;
  const isShortName = key === 'name' && ('ownerId' in this || 'extraPriceMinor' in this);
  const length = isShortName ? LIMITS.storeNameLength : TEXT_LENGTHS[key];
  return length && value ? ''.padEnd(length, MIXED_SCRIPT_TEXT).toWellFormed() : value;
}

/** Refetches the screen with every text at its longest, in several scripts, and large amounts. */
export async function applyLongText(page: Page): Promise<void> {
  await page.route('**', async (route) => {
    const request = route.request();
    if (request.method() !== 'GET' || request.resourceType() !== 'fetch') return route.fallback();
    const response = await route.fetch();
    if (!response.headers()['content-type']?.includes('json')) return route.fulfill({ response });
    await route.fulfill({ response, json: JSON.parse(await response.text(), lengthenValue) });
  });
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await page.waitForTimeout(REFETCH_DELAY_MS);
}

/** Doubles all text, including the headers and tab labels whose scale a phone caps. */
export async function applyLargeText(page: Page): Promise<void> {
  await page.evaluate(`
    [...document.querySelectorAll('[dir], [dir] span, input, textarea')]
      .map((element) => ({ element, ...Object.fromEntries(
        ['fontSize', 'lineHeight'].map((name) => [name, parseFloat(getComputedStyle(element)[name])]),
      ) }))
      .forEach(({ element, fontSize, lineHeight }) => {
        element.style.fontSize = 2 * fontSize + 'px';
        if (lineHeight) element.style.lineHeight = 2 * lineHeight + 'px';
      })`);
}
