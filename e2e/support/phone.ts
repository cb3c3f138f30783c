import path from 'node:path';
import type { Page } from '@playwright/test';
import type { TestLoginName } from '../../dev/testLogins';

const SAMPLES_DIRECTORY = path.resolve(import.meta.dirname, '../../dev/samples');

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

/** Drives the app in the preview. Names match as substrings, unless they are regular expressions. */
export function createPhone(page: Page) {
  /** An open sheet covers the screen, so it is searched alone. */
  const frontLayer = page.locator('[aria-modal="true"], body:not(:has([aria-modal="true"])) #root');

  const findControl = (role: Role, name: Name) => frontLayer.getByRole(role, { name }).first();

  return {
    page,
    findControl,
    /** Inactive tabs stay in the document under `aria-hidden`. */
    findText: (text: Name) =>
      page
        .getByText(text)
        .and(page.locator(':not([aria-hidden="true"] *)'))
        .filter({ visible: true })
        .first(),
    pressButton: (name: Name) => findControl('button', name).click(),
    pressTab: (name: Name) => findControl('tab', name).click(),
    pressRadio: (name: Name) => findControl('radio', name).click(),
    pressCheckbox: (name: Name) => findControl('checkbox', name).click(),
    fillField: (label: string, text: string) =>
      frontLayer.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text),

    /** Starts the app signed in as a test login, or signed out. */
    async openApp(login: TestLoginName | null, locale = 'en') {
      await page.goto(`/app.html?login=${login}&locale=${locale}`);
      // The page is blank until the sign-in request has finished.
      await page.getByRole('button').first().waitFor();
    },

    /** Presses the button that opens the document picker, and picks a file from `dev/samples`. */
    async pickSampleFile(buttonName: Name, fileName: string) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        findControl('button', buttonName).click(),
      ]);
      await fileChooser.setFiles(path.resolve(SAMPLES_DIRECTORY, fileName));
    },
  };
}

export type Phone = ReturnType<typeof createPhone>;
