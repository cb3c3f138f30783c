import { getTurkeyDate } from '@netrota/core/domain/dates';
import { FORMATTERS } from '@netrota/core/domain/formatter';
import { expect, test } from '../support/fixtures';

// On any day and at any hour, the seed leaves today's third hour of 8-A to the teacher login.
test('acceptance check 5: an absence reaches the parent only after the admin approves it', async ({
  phone,
  backend,
}) => {
  const today = getTurkeyDate(backend.clock.getCurrentTime());
  const { formatDate } = FORMATTERS.en;
  const notification = phone.findText(new RegExp(`^${formatDate(today, 'medium')} · Lesson 3 Mathematics`));
  const absence = phone.findText(`${formatDate(today, 'weekday')} · Lesson 3`);

  await test.step('the teacher marks the student absent in hour 3', async () => {
    await phone.openApp('teacher');
    await phone.pressTab('Schedule');
    await phone.pressButton('Today · Lesson 3 · 8-A');
    await phone.pressRadio('Deniz İnce: Absent');
    await phone.pressButton('Save and submit for approval');
    await expect(phone.findText('Attendance submitted')).toBeVisible();
  });

  await test.step('the parent sees nothing yet', async () => {
    await phone.openApp('parent');
    await expect(phone.findControl('button', 'Absences:')).toBeVisible();
    await expect(notification).toBeHidden();
    await phone.pressButton('Absences:');
    await expect(phone.findText(/^Excused$/)).toBeVisible();
    await expect(absence).toBeHidden();
  });

  await test.step('the admin approves', async () => {
    await phone.openApp('admin');
    await phone.pressButton('Review');
    await phone.pressButton('Approve all');
    await expect(phone.findText('Nothing to approve')).toBeVisible();
  });

  await test.step('the notification on Parent Home opens the absence', async () => {
    await phone.openApp('parent');
    await notification.click();
    await expect(absence).toBeVisible();
  });
});
