// The changes that `--long-text` and `--large-text` apply to a scenario.
import { LIMITS } from '@toile/contract';
import type { Page } from 'playwright-core';

const MIXED_SCRIPT_TEXT =
  'Aṣọ-òkè Ìbàdàn hand-woven ceremonial wear बनारसी रेशम साड़ी قفطان مغربي مطرز 🧵✨ ';
const LARGE_AMOUNT_MINOR = 1_250_000_000;
const REFETCH_DELAY_MS = 1500;
const LARGE_FONT_SCALE = 2;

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

/**
 * Returns `applyLongText`, which refetches the screen with large amounts and every text at its
 * longest, in several scripts. Call this first, so that the scenario's interceptors take priority.
 */
export async function prepareLongText(page: Page): Promise<() => Promise<void>> {
  let isApplied = false;
  await page.route('**', async (route) => {
    const request = route.request();
    const isQuery = request.method() === 'GET' && request.resourceType() === 'fetch';
    if (!isApplied || !isQuery) return route.fallback();
    const response = await route.fetch();
    if (!response.headers()['content-type']?.includes('json')) return route.fulfill({ response });
    await route.fulfill({ response, json: JSON.parse(await response.text(), lengthenValue) });
  });

  return async function applyLongText() {
    const isOnline = await page.evaluate('navigator.onLine');
    if (!isOnline) return;
    isApplied = true;
    await page.context().setOffline(true);
    await page.context().setOffline(false);
    await page.waitForTimeout(REFETCH_DELAY_MS);
  };
}

/** Makes `useWindowDimensions` report the large font scale, which a browser does not have. */
export async function reportLargeFontScale(page: Page): Promise<void> {
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const script = await response.text();
    const body = script.replaceAll('fontScale: 1,', `fontScale: ${LARGE_FONT_SCALE},`);
    await route.fulfill({ response, body });
  });
}

// The DOM has no attribute for a text's scale limit, so the script reads it from the React props.
const SCALE_TEXT_SCRIPT = `{
  function getFontScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(maxFontSizeMultiplier, ${LARGE_FONT_SCALE});
    }
    return ${LARGE_FONT_SCALE};
  }
  function scaleNewText() {
    const elements = document.querySelectorAll(
      ':is([dir], [dir] span, input, textarea):not([data-scaled])',
    );
    const sizes = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      const fontScale = getFontScale(element);
      element.dataset.scaled = '';
      element.style.fontSize = fontScale * fontSize + 'px';
      if (lineHeight) element.style.lineHeight = fontScale * lineHeight + 'px';
    }
  }
  scaleNewText();
  new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
}`;

/** Scales present and future text as a phone does, up to each text's `maxFontSizeMultiplier`. */
export async function applyLargeText(page: Page): Promise<void> {
  await page.evaluate(SCALE_TEXT_SCRIPT);
}
