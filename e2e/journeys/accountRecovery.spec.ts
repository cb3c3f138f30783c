import { TEST_LOGINS } from '../../dev/testLogins';
import { expect, test } from '../support/fixtures';

test('a parent who forgot the password signs in with the mailed code', async ({ phone, backend }) => {
  const findMail = () =>
    backend.outbox.messages.find(({ recipient }) => recipient === TEST_LOGINS.parent.email);
  await phone.openApp(null);
  await phone.fillField('E-mail', TEST_LOGINS.parent.email);
  await phone.pressButton('Forgot password');
  await phone.pressButton('Send link');
  await expect.poll(findMail).toBeDefined();

  await phone.fillField('Reset code', /^\w{5}-\w{5}$/m.exec(findMail().body)[0]);
  await phone.fillField('New password', 'second-password');
  await phone.pressButton('Save and sign in');

  await expect(phone.findControl('button', 'Open menu')).toBeVisible();
});

test("the mailed link's page passes the code to the app's link", async ({ page }) => {
  // The page then navigates to the app's scheme, so it never finishes loading in a browser without the app.
  await page.goto('/api/open/reset-password#code=ABCDE-23456', { waitUntil: 'commit' });
  await expect(page.getByRole('link')).toHaveAttribute('href', 'netrota://reset-password?code=ABCDE-23456');
});
