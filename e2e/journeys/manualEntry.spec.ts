import { expect, test } from '../support/fixtures';

test('a result that the admin enters and publishes reaches the student', async ({ phone }) => {
  await phone.openApp('admin');
  await phone.pressTab('Exams');
  await phone.pressButton('Add exam');
  await phone.fillField('Title', 'Math Check');
  await phone.pressButton('Save');
  await phone.pressTab('No result');
  await phone.pressButton('Deniz İnce');
  await phone.fillField('Mathematics: Correct', '15');
  await phone.fillField('Mathematics: Wrong', '3');
  await phone.pressButton(/^Save$/);
  await phone.pressButton(/^Publish$/);
  await expect(phone.findText('Publish the results?')).toBeVisible();
  await phone.pressButton(/^Publish$/);
  await expect(phone.findText('Exam published')).toBeVisible();

  await phone.openApp('student');
  await phone.pressButton('Math Check');
  await expect(phone.findText('Mathematics').locator('..')).toContainText('14.00');
});
