import type { Page } from '@playwright/test';
import { sql } from 'drizzle-orm';
import { defineTour } from '../support/defineTour';

/** The closed drawer has a button of the same name, but without a label attribute. */
function pressBell(page: Page, label: string) {
  return page.getByLabel(new RegExp(`^${label}`)).click();
}

defineTour(
  'notifications',
  'parent',
  async ({ t, page, openApp, pressButton, findText, captureQueryScreen, captureScreen, captureState }) => {
    await openApp('parent');
    await findText(t('notifications:recent')).waitFor();
    await captureScreen('recent');
    await captureQueryScreen('list', () => pressBell(page, t('notifications')));
    await pressButton('Veli toplantısı');
    await captureScreen('detail');
    await pressButton(t('back'));
    await pressButton('Deneme sonucu açıklandı');
    await captureState('opened-result');
  },
);

defineTour('notifications', 'empty list', async ({ t, page, backend, openApp, findText, captureState }) => {
  await backend.pools.ownerDb.execute(sql`delete from notifications`);
  await openApp('student');
  await pressBell(page, t('notifications'));
  await findText(t('notifications:empty.title')).waitFor();
  await captureState('empty');
});

defineTour(
  'notifications',
  'announcements',
  async ({
    t,
    openApp,
    pressButton,
    pressRadio,
    fillField,
    findControl,
    findText,
    captureQueryScreen,
    captureScreen,
    captureState,
  }) => {
    await openApp('admin');
    await findControl('button', t('institution:shortcuts.announce')).waitFor();
    await captureQueryScreen('announcements', () => pressButton(t('institution:shortcuts.announce')));
    await pressButton(t('notifications:announcements.create'));
    await pressButton(t('notifications:form.send'));
    await captureState('announcement-form-errors');
    await pressRadio(t('notifications:audiences.student'));
    await fillField(t('notifications:form.title'), 'Deneme saati değişti');
    await fillField(t('notifications:form.body'), 'Pazar günkü deneme 10.00 yerine 09.30’da başlayacak.');
    await captureScreen('announcement-form');
    await pressButton(t('notifications:form.send'));
    await findText(t('notifications:form.confirmTitle')).waitFor();
    await captureState('announcement-confirmation');
    await pressButton(t('notifications:form.confirm'));
    await findText(t('notifications:form.sent')).waitFor();
    await pressButton(t('notifications:announcements.delete'));
    await captureState('announcement-deletion');
  },
);

defineTour(
  'notifications',
  'delivery log',
  async ({
    t,
    backend,
    openApp,
    pressTab,
    pressButton,
    findControl,
    findText,
    captureQueryScreen,
    captureState,
  }) => {
    await openApp('admin');
    await pressTab(t('tabs.institution'));
    await findControl('button', t('institution:links.DeliveryLog.title')).waitFor();
    await captureQueryScreen('delivery-log', () => pressButton(t('institution:links.DeliveryLog.title')));
    await backend.pools.ownerDb.execute(
      sql`update notification_deliveries set status = 'not_configured', failure_reason = null`,
    );
    await pressTab(t('notifications:deliveries.statuses.not_configured'));
    await findText(t('notifications:deliveries.setupNote')).waitFor();
    await captureState('delivery-log-not-configured');
  },
);

defineTour(
  'notifications',
  'empty institution',
  async ({ t, openApp, pressTab, pressButton, captureState }) => {
    await openApp('emptyAdmin');
    await pressButton(t('institution:shortcuts.announce'));
    await captureState('announcements-empty');
    await pressButton(t('back'));
    await pressTab(t('tabs.institution'));
    await pressButton(t('institution:links.DeliveryLog.title'));
    await captureState('delivery-log-empty');
  },
);
