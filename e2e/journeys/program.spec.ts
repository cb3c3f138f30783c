import { expect, test } from '../support/fixtures';

test('acceptance check 10: a tick made with the API cut off survives a reload and syncs', async ({
  phone,
}) => {
  const { page } = phone;
  // On every weekday, the seed leaves the day's last task pending.
  const checkbox = page.getByRole('checkbox').last();
  const pendingMark = phone.findText('Pending sync');
  await phone.openApp('student');
  await expect(checkbox).not.toBeChecked();
  // Writes of the query cache are throttled.
  await page.waitForFunction(() => JSON.stringify(sessionStorage).includes('targetQuestions'));

  await page.route('**/api/**', (route) => route.abort());
  await checkbox.click();
  await expect(checkbox).toBeChecked();
  await expect(pendingMark).toBeVisible();

  await page.reload();
  await phone.pressTab('Program');
  await expect(phone.findText('tasks this week')).toBeVisible();
  await expect(checkbox).toBeChecked();
  await expect(pendingMark).toBeVisible();

  const syncResponse = page.waitForResponse('**/api/program-tasks/*');
  await page.unrouteAll();
  expect(await (await syncResponse).json()).toMatchObject({ status: 'done' });
  await expect(pendingMark).toBeHidden();
  await expect(checkbox).toBeChecked();
});
