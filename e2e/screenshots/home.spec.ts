import { sql } from 'drizzle-orm';
import { defineTour } from '../support/defineTour';

for (const login of ['student', 'parent', 'teacher', 'admin'] as const) {
  defineTour('home', login, ({ openApp, captureQueryScreen }) =>
    captureQueryScreen(login, () => openApp(login)),
  );
}

for (const login of ['yksStudent', 'guidanceTeacher', 'emptyAdmin'] as const) {
  defineTour('home', login, async ({ t, openApp, findControl, captureScreen }) => {
    await openApp(login);
    await findControl('button', t('home:openMenu')).waitFor();
    await captureScreen(login);
  });
}

defineTour(
  'home',
  'parent without children',
  async ({ t, backend, openApp, findText, pressButton, captureState }) => {
    await backend.pools.ownerDb.execute(sql`delete from parent_children`);
    await openApp('parent');
    await findText(t('children.emptyTitle')).waitFor();
    await captureState('parent-empty');
    await pressButton(t('home:openMenu'));
    await captureState('drawer');
  },
);
