import { expect, test } from '../support/fixtures';

test("a publisher's net list reaches the student's analysis", async ({ phone }) => {
  await phone.openApp('admin');
  await phone.pressTab('Exams');
  await phone.pressButton('TYT Genel Deneme 9');
  await phone.pressButton('Import results');
  await phone.pickSampleFile('Choose file', 'tyt-net-list.xlsx');
  await phone.pressButton('Continue to preview');
  await phone.pressButton('Import 9 results');
  await phone.pressButton(/^Publish$/);
  await expect(phone.findText('Publish the results?')).toBeVisible();
  await phone.pressButton(/^Publish$/);
  await expect(phone.findText('Exam published')).toBeVisible();

  await phone.openApp('yksStudent');
  await phone.pressTab('Exams');
  await expect(phone.findControl('button', 'TYT Genel Deneme 9')).toContainText('94.00');
  await phone.pressTab('Progress');
  await expect(phone.findText('94.00')).toBeVisible();
  await phone.pressTab('Strength map');
  await expect(phone.findControl('button', /, strong,/)).toBeVisible();
});

test('a parent from an imported roster activates and sees both children', async ({ phone, backend }) => {
  const parentEmail = 'veli0@example.com';
  const findInviteCode = () =>
    backend.outbox.messages
      .find(({ recipient }) => recipient === parentEmail)
      ?.body.match(/Davet kodunuz: (\S+)/)[1];

  await phone.openApp('emptyAdmin');
  await phone.pressTab('People');
  await phone.pressButton('Import roster');
  await phone.pickSampleFile('Choose file', 'roster.csv');
  await phone.pressButton('Continue to preview');
  await phone.pressButton('Import 18 students');
  await phone.pressButton('have not activated yet');
  await phone.pressButton('E-mail everyone');
  await phone.pressButton(/^Send$/);
  await expect.poll(findInviteCode).toBeDefined();

  await phone.openApp('emptyAdmin');
  await phone.pressButton('Open menu');
  await phone.pressButton('Sign out');
  await phone.pressButton('Activate with your invite code');
  await phone.fillField('Invite code', findInviteCode());
  await phone.fillField('E-mail', parentEmail);
  await phone.fillField('Password', 'two-children-2027');
  await phone.pressButton(/^Activate$/);
  await phone.pressButton('Switch child');
  await expect(phone.findControl('radio', 'Deniz İnce')).toBeVisible();
  await expect(phone.findControl('radio', 'Ünal Şahin')).toBeVisible();
});
