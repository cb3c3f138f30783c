import { coachMessages } from '../../apps/server/src/db/schema/coach';
import { defineTour } from '../support/defineTour';
import { expect } from '../support/fixtures';

defineTour(
  'coach',
  'chat',
  async ({
    t,
    backend,
    openApp,
    pressTab,
    pressButton,
    fillField,
    findControl,
    findText,
    captureQueryScreen,
    captureState,
  }) => {
    await openApp('student');
    await findControl('button', t('home:openMenu')).waitFor();
    await captureQueryScreen('chat', () => pressTab(t('tabs.coach')));

    await fillField(t('coach:question'), 'Üslü sayılarda çarpma nasıl yapılır? '.repeat(28));
    await captureState('too-long');

    // Messages that another device added: the app learns of them from the server's refusal.
    const [{ institutionId, studentId }] = await backend.pools.ownerDb.select().from(coachMessages);
    const question = { institutionId, studentId, role: 'user', text: '√75 kaçtır?', createdAt: new Date() };
    await backend.pools.ownerDb.insert(coachMessages).values(Array(29).fill(question));
    await fillField(t('coach:question'), '√75 = 5√3 mü?');
    await pressButton(t('coach:send'));
    await findText('30/30').waitFor();
    await captureState('limit');
  },
);

defineTour(
  'coach',
  'first question',
  async ({ t, openApp, pressTab, pressButton, findText, captureScreen, captureState }) => {
    await openApp('yksStudent');
    await pressTab(t('tabs.coach'));
    await findText(t('coach:empty.title')).waitFor();
    await captureScreen('empty');
    await pressButton(t('coach:suggest'));
    await findText('1/30').waitFor();
    await captureState('suggestion');
  },
);

defineTour(
  'coach',
  'busy',
  async ({ t, page, openApp, pressTab, pressButton, fillField, findControl, findText, captureState }) => {
    let sendToApp: (message: string) => void;
    await page.routeWebSocket('**/api/coach', (socket) => {
      sendToApp = (message) => socket.send(message);
    });
    await openApp('student');
    await pressTab(t('tabs.coach'));
    await fillField(t('coach:question'), '√75 = 5√3 mü?');
    await pressButton(t('coach:send'));
    await findControl('status', t('coach:typing')).waitFor();
    await captureState('typing');
    await expect.poll(() => sendToApp).toBeDefined();
    sendToApp(JSON.stringify({ type: 'error', code: 'busy' }));
    await findText(t('coach:failures.busy')).waitFor();
    await captureState('busy');
  },
);

defineTour('coach', 'without a model', async ({ t, page, openApp, pressTab, findText, captureScreen }) => {
  await page.route('**/api/coach/status', async (route) => {
    const status = await (await route.fetch()).json();
    await route.fulfill({ json: { ...status, isConfigured: false } });
  });
  await openApp('student');
  await pressTab(t('tabs.coach'));
  await findText(t('coach:notConfigured.title')).waitFor();
  await captureScreen('not-configured');
});
