import { createRequire } from 'node:module';
import type { TestLoginName } from '../../dev/testLogins';
import type { DevDependencies } from '../../dev/devDependencies';
import { createCamera } from './camera';
import { test } from './fixtures';
import type { Phone } from './phone';

// The mobile workspace is CommonJS, as React Native's tools require.
const { i18n } = createRequire(import.meta.url)('../../apps/mobile/src/i18n/index.ts');

type Tour = Omit<Phone, 'openApp'> &
  ReturnType<typeof createCamera> & {
    backend: DevDependencies;
    locale: string;
    openApp: (login: TestLoginName | null) => Promise<void>;
    /** The app's text for `namespace:key`, as the signed-in user sees it. */
    t: (key: string, values?: object) => string;
  };

/** Defines a walk through some screens, which runs once per language. */
export function defineTour(area: string, title: string, runTour: (tour: Tour) => Promise<void>) {
  for (const locale of ['tr', 'en']) {
    test(`${area}: ${title} @${locale}`, async ({ phone, backend }) => {
      let language = locale;
      const t = (key: string, values?: object) => i18n.t(key, { ...values, lng: language });
      const openApp = (login: TestLoginName | null) => {
        language = locale === 'tr' && /student/i.test(login ?? '') ? 'tr-informal' : locale;
        return phone.openApp(login, locale);
      };
      await runTour({
        ...phone,
        ...createCamera(phone.page, { area, locale, retryLabel: t('retry') }),
        backend,
        locale,
        openApp,
        t,
      });
    });
  }
}
