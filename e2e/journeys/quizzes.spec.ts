import { expect, test } from '../support/fixtures';

test("a new question reaches a student in a quiz, and the score reaches the teacher's results", async ({
  phone,
}) => {
  await phone.openApp('teacher');
  await phone.pressTab('Questions');
  await phone.pressButton('Add question');
  await phone.pressButton('Subject: Select');
  await phone.pressRadio('LGS Mathematics');
  await phone.pressButton('Topic: Select');
  await phone.pressRadio('Square Roots');
  await phone.fillField('Question text', '√169 kaçtır?');
  for (const [letter, text] of Object.entries({ A: '12', B: '13', C: '14', D: '17' }))
    await phone.fillField(`Option ${letter}`, text);
  await phone.pressRadio('Correct answer: B');
  await phone.pressButton(/^Save$/);

  await phone.pressTab('Quizzes');
  await phone.pressButton('Create quiz');
  await phone.pressCheckbox('√169 kaçtır?');
  await phone.pressButton('Continue');
  await phone.fillField('Title', 'Root Check');
  await phone.pressCheckbox('8-A');
  await phone.pressButton('Preview');
  await phone.pressButton('Assign quiz');
  await expect(phone.findText('Quiz assigned')).toBeVisible();

  await phone.openApp('student');
  await phone.pressButton('Pending quizzes');
  await phone.pressButton('Start quiz: Root Check');
  await phone.pressRadio('B) 13');
  await phone.pressButton('Finish quiz');
  await phone.pressButton(/^Submit$/);
  await expect(phone.findText('Your score').locator('..')).toContainText('100/ 100');

  await phone.openApp('teacher');
  await phone.pressTab('Quizzes');
  await phone.pressButton('Root Check');
  await expect(phone.findText('100% correct')).toBeVisible();
  await phone.pressTab('Scores');
  await expect(phone.findControl('button', 'Deniz İnce')).toContainText('100 pts');
});
