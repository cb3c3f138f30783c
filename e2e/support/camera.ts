import path from 'node:path';
import { expect, type Page, type Route } from '@playwright/test';
import { findAxeViolations, findSmallTargets } from './accessibility';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 693 };
const API_PATTERN = '**/api/**';
const SERVER_ERROR = {
  status: 500,
  json: { code: 'internal_error', message: 'injected failure', details: {} },
};

/** Saves `screenshots/<area>/<name>[.<variant>].png`. In English, only a screen's content is captured. */
export function createCamera(
  page: Page,
  { area, locale, retryLabel }: { area: string; locale: string; retryLabel: string },
) {
  const skeleton = page.getByRole('progressbar');
  const retryButton = page.getByRole('button', { name: retryLabel });

  async function saveImage(fileName: string) {
    // Two frames let layout callbacks and the renders that they cause finish.
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, area, `${fileName}.png`),
      animations: 'disabled',
    });
  }

  async function checkTargetSizes(fileName: string) {
    expect.soft(await findSmallTargets(page), `small touch targets in ${area}/${fileName}`).toEqual([]);
  }

  function setOffline(isOffline: boolean) {
    return page.evaluate((value) => {
      localStorage.setItem('preview.isOffline', String(value));
      window.dispatchEvent(new Event('storage'));
    }, isOffline);
  }

  /** A sheet, a form error, an empty list or another single state. */
  async function captureState(name: string) {
    await expect(skeleton).toHaveCount(0);
    if (locale === 'en') return;
    await saveImage(name);
    expect.soft(await findAxeViolations(page), `axe violations in ${area}/${name}`).toEqual([]);
    await checkTargetSizes(name);
  }

  /** A screen's content, and the same in dark, at 320 points, offline and in English. */
  async function captureScreen(name: string) {
    await captureState(name);
    if (locale === 'en') return saveImage(`${name}.en`);
    await page.emulateMedia({ colorScheme: 'dark' });
    await saveImage(`${name}.dark`);
    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize(NARROW_VIEWPORT);
    await saveImage(`${name}.narrow`);
    await checkTargetSizes(`${name}.narrow`);
    await page.setViewportSize(DEFAULT_VIEWPORT);
    await setOffline(true);
    await saveImage(`${name}.offline`);
    await setOffline(false);
  }

  /** Runs `openScreen`, which must open a screen with uncached data, and also captures its loading and error states. */
  async function captureQueryScreen(name: string, openScreen: () => Promise<unknown>) {
    if (locale === 'en') {
      await openScreen();
      return captureScreen(name);
    }
    let releaseRequests: () => void;
    const released = new Promise<void>((resolve) => (releaseRequests = resolve));
    await page.route(API_PATTERN, async (route: Route) => {
      if (route.request().method() !== 'GET') return route.continue();
      await released;
      await route.fulfill(SERVER_ERROR);
    });
    await openScreen();
    await expect(skeleton.first()).toBeVisible();
    await saveImage(`${name}.loading`);
    releaseRequests();
    await expect(retryButton).toBeVisible();
    await saveImage(`${name}.error`);
    await page.unrouteAll({ behavior: 'wait' });
    await retryButton.click();
    await expect(retryButton).toBeHidden();
    await captureScreen(name);
  }

  return { captureState, captureScreen, captureQueryScreen, setOffline };
}
