import path from 'node:path';

import {
  ERROR_STATUS_CODES,
  type ErrorCode,
  type RouteName,
  type RouteResponse,
  routes,
} from '@toile/contract';
import type { Locator, Page, Route } from 'playwright-core';

const ARTWORK_DIRECTORY = path.join(import.meta.dirname, '../server/dev/seed/artwork');
const APP_TIMEOUT_MS = 10_000;

type Name = string | RegExp;
type Response<Key extends RouteName> = RouteResponse<(typeof routes)[Key]>;

/** Operates the app in one browser page, as a user would, and intercepts its API requests. */
export class Preview {
  readonly page: Page;
  readonly #heldRoutes: Route[] = [];

  constructor(page: Page) {
    this.page = page;
  }

  findControl(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  findText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  pressButton(name: Name): Promise<void> {
    return this.findControl('button', name).click();
  }

  openTab(name: Name): Promise<void> {
    return this.findControl('tab', name).click();
  }

  fillField(label: Name, text: string): Promise<void> {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  waitForText(text: Name): Promise<void> {
    return this.findText(text).waitFor();
  }

  waitForSkeleton(): Promise<void> {
    return this.findControl('progressbar', 'Loading').waitFor();
  }

  /** Scrolls the content under the middle of the screen. */
  async scrollBy(distance: number): Promise<void> {
    const { width = 0, height = 0 } = this.page.viewportSize() ?? {};
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  /** With the photo menu open, picks these files of the seed's artwork from the library. */
  async pickPhotos(...fileNames: string[]): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton('Choose from library'),
    ]);
    await fileChooser.setFiles(fileNames.map((name) => path.join(ARTWORK_DIRECTORY, name)));
  }

  async goOffline(): Promise<void> {
    await this.page.waitForLoadState('networkidle');
    // `networkidle` fires once for each navigation, so it does not cover a later screen's images.
    await this.page.waitForFunction(`{
      for (const image of document.images) image.loading = 'eager';
      [...document.images].every((image) => image.complete);
    }`);
    await this.page.context().setOffline(true);
  }

  /** Lets the app's request timeout expire at once. */
  expireTimeout(): Promise<void> {
    return this.page.clock.fastForward(APP_TIMEOUT_MS);
  }

  async intercept(routeName: RouteName, handle: (route: Route) => unknown): Promise<void> {
    const { method, path: routePath } = routes[routeName];
    const pathPattern = new RegExp(`^${routePath.replace(/:\w+/g, '[^/]+')}$`);
    await this.page.route(
      ({ pathname }) => pathPattern.test(pathname),
      (route) => (route.request().method() === method ? handle(route) : route.fallback()),
    );
  }

  /** The request never gets an answer. */
  holdRequests(routeName: RouteName): Promise<void> {
    return this.intercept(routeName, (route) => this.#heldRoutes.push(route));
  }

  /** Call before removing the interceptors, which would forward a held write to the server. */
  async abortHeldRequests(): Promise<void> {
    await Promise.allSettled(this.#heldRoutes.map((route) => route.abort()));
  }

  /** Answers with the API error `code`, or without one, drops the connection. */
  failRequests(routeName: RouteName, code?: ErrorCode): Promise<void> {
    return this.intercept(routeName, (route) =>
      code
        ? route.fulfill({
            status: ERROR_STATUS_CODES[code],
            json: { error: { code, message: '' } },
          })
        : route.abort(),
    );
  }

  /** Answers without reaching the server, so that a write leaves the seed unchanged. */
  replaceResponse<Key extends RouteName>(routeName: Key, json: Response<Key>): Promise<void> {
    return this.intercept(routeName, (route) => route.fulfill(json ? { json } : { status: 204 }));
  }

  editResponse<Key extends RouteName>(
    routeName: Key,
    edit: (response: Response<Key>) => Response<Key>,
  ): Promise<void> {
    return this.intercept(routeName, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ json: edit((await response.json()) as Response<Key>) });
    });
  }
}
