import { rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Browser, Page, ViewportSize } from 'playwright-core';

import { getScenarioName } from './load-scenarios.ts';
import type { PreviewServer } from './preview-server.ts';
import { Preview } from './preview.ts';
import type { Scenario } from './scenario.ts';
import { applyLargeText, prepareLongText, reportLargeFontScale } from './stress-modes.ts';

const ACTION_TIMEOUT_MS = 15_000;
const NAVIGATION_TIMEOUT_MS = 60_000;
/** Longer than the app's transitions and image fades. */
const SETTLE_DELAY_MS = 450;
const NOTCHED_PHONE_MIN_HEIGHT = 800;

export interface CaptureOptions {
  outputDirectory: string;
  viewport: ViewportSize;
  hasLongText: boolean;
  hasLargeText: boolean;
}

async function setSafeAreaInsets(page: Page, { height }: ViewportSize): Promise<void> {
  const insets = height >= NOTCHED_PHONE_MIN_HEIGHT ? { top: 47, bottom: 34 } : { top: 20 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function storeSession(page: Page, server: PreviewServer, scenario: Scenario): Promise<void> {
  if (!scenario.account) return;
  const { token, user } = await server.signIn(scenario.account);
  const entries = { 'session.token': token, 'session.user': JSON.stringify(user) };
  await page.addInitScript(`Object.assign(localStorage, ${JSON.stringify(entries)})`);
}

async function saveScreenshots(page: Page, pathPrefix: string): Promise<void> {
  await sleep(SETTLE_DELAY_MS);
  await page.waitForFunction(
    `[...document.images].every((image) => image.complete || image.loading === 'lazy')`,
  );
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await sleep(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${pathPrefix}--${colorScheme}.png` });
  }
}

/** Writes the light and dark screenshots, or if the scenario fails, one named `--failed`. */
export async function captureScenario(
  browser: Browser,
  server: PreviewServer,
  { outputDirectory, viewport, hasLongText, hasLargeText }: CaptureOptions,
  scenario: Scenario,
): Promise<void> {
  const name = getScenarioName(scenario);
  const pathPrefix = path.join(outputDirectory, name);
  await rm(`${pathPrefix}--failed.png`, { force: true });
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-US',
    // The API serves the preview here, and its Content-Security-Policy allows no script.
    bypassCSP: true,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`${name}: ${error.stack}`));
  const preview = new Preview(page);
  try {
    await setSafeAreaInsets(page, viewport);
    await storeSession(page, server, scenario);
    await page.clock.install();
    const applyLongText = hasLongText ? await prepareLongText(page) : undefined;
    // Opening a screen must not change the badges that later scenarios show.
    await preview.replaceResponse('markOrderSeen', undefined);
    await preview.replaceResponse('markChannelRead', undefined);
    if (hasLargeText) await reportLargeFontScale(page);
    await scenario.setUp?.(preview);
    await page.goto(server.url);
    await scenario.show(preview);
    await applyLongText?.();
    if (hasLargeText) await applyLargeText(page);
    await saveScreenshots(page, pathPrefix);
  } catch (error) {
    await page.screenshot({ path: `${pathPrefix}--failed.png` });
    throw error;
  } finally {
    await preview.abortHeldRequests();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.close();
  }
}
