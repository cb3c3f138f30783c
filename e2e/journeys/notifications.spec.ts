import { sql } from 'drizzle-orm';
import { expect, test } from '../support/fixtures';
import { createPhone } from '../support/phone';

test("an announcement reaches a parent's open home screen and its bell", async ({
  phone,
  context,
  backend,
}) => {
  await backend.pools.ownerDb.execute(sql`delete from notifications`);
  await phone.openApp('parent');
  await phone.findText('No notifications yet').waitFor();

  const adminPhone = createPhone(await context.newPage());
  await adminPhone.openApp('admin');
  await adminPhone.pressButton('Announce');
  await adminPhone.pressButton('New announcement');
  await adminPhone.fillField('Title', 'No lessons tomorrow');
  await adminPhone.fillField('Message', 'The building is closed because of snow.');
  await adminPhone.pressButton('Send');
  await adminPhone.pressButton('Send now');

  await expect(phone.findText('No lessons tomorrow')).toBeVisible();
  await expect(phone.findControl('button', 'Notifications, 1 unread')).toBeVisible();
});
