import { screen } from '@testing-library/react-native';
import { institutionRoutes } from '@netrota/core/api/institution';
import { reportCardRoutes } from '@netrota/core/api/reportCards';
import { createInMemoryServer } from './support/inMemoryServer';
import { ADMIN, createId, PARENT, STUDENT } from './support/profiles';
import { fillField, pressButton, pressControl, renderScreen } from './support/renderApp';
import { createPage } from './support/resultFixtures';

const SPRING = { id: createId(1), name: 'Spring', startDate: '2026-02-01', endDate: '2026-08-31' };
const AUTUMN = { id: createId(2), name: 'Autumn', startDate: '2026-09-01', endDate: '2027-01-31' };

function createCard(term, turkishScore: number, mathScore: number) {
  const grades = [
    { subjectName: 'Türkçe', score: turkishScore },
    { subjectName: 'Matematik', score: mathScore },
  ];
  return { id: term.id, studentId: STUDENT.id, termId: term.id, term: term.name, grades };
}

async function openReportCards(user, cards = [createCard(AUTUMN, 92, 85), createCard(SPRING, 90, 70)]) {
  const server = createInMemoryServer(user);
  server.setResponse(reportCardRoutes.listReportCards, { ...createPage(cards), examTrack: 'LGS' });
  server.setResponse(reportCardRoutes.saveReportCard);
  server.setResponse(reportCardRoutes.deleteReportCard);
  server.setResponse(institutionRoutes.getInstitution, {
    id: user.institutionId,
    name: user.institutionName,
    messagingAllowed: false,
    whatsappAllowed: false,
    attendanceApprovalRequired: true,
    terms: [SPRING, AUTUMN],
  });
  await renderScreen(server, 'ReportCards', { studentId: STUDENT.id });
  return server;
}

async function openNewCardForm() {
  const server = await openReportCards(ADMIN, [createCard(SPRING, 90, 70)]);
  await pressButton('Add report card');
  return server;
}

test("shows the latest average's change from the previous card", async () => {
  await openReportCards(PARENT);
  expect(await screen.findByText('+8.50')).toBeOnTheScreen();
});

test("shows an earlier term's average", async () => {
  await openReportCards(PARENT);
  await pressControl('radio', 'Spring');
  expect(await screen.findByText('80')).toBeOnTheScreen();
});

test('offers a parent no editing', async () => {
  await openReportCards(PARENT);
  await screen.findByText('Matematik');
  expect(screen.queryByRole('button', { name: /report card/ })).toBeNull();
});

test('saves the scored subjects of a new card for the current term', async () => {
  const server = await openNewCardForm();
  await fillField('Score: Matematik', '84,5');
  await pressButton('Save');
  expect(server.getRequests(reportCardRoutes.saveReportCard)).toMatchObject([
    { params: { termId: AUTUMN.id }, body: { grades: [{ subjectName: 'Matematik', score: 84.5 }] } },
  ]);
});

test.each([
  ['101', 'Must be at most 100.'],
  ['8,4,5', 'This value is not valid.'],
  ['', 'Enter the score of at least one subject.'],
])('refuses the only score "%s"', async (score, expectedText) => {
  await openNewCardForm();
  await fillField('Score: Matematik', score);
  await pressButton('Save');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('clears the missing-score error when a score is entered', async () => {
  await openNewCardForm();
  await pressButton('Save');
  await fillField('Score: Matematik', '84');
  expect(screen.queryByText('Enter the score of at least one subject.')).toBeNull();
});

test('offers no form when every term has a card', async () => {
  await openReportCards(ADMIN);
  await pressButton('Add report card');
  expect(await screen.findByText('No term to add a card to')).toBeOnTheScreen();
});

test("deletes the shown term's card after a confirmation", async () => {
  const server = await openReportCards(ADMIN);
  await pressControl('radio', 'Spring');
  await pressButton('Edit report card');
  await pressButton('Delete report card');
  await pressButton('Delete');
  expect(server.getRequests(reportCardRoutes.deleteReportCard)).toMatchObject([
    { params: { termId: SPRING.id } },
  ]);
});
