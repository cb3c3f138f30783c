import { screen } from '@testing-library/react-native';
import { institutionRoutes } from '@netrota/core/api/institution';
import { topicRoutes } from '@netrota/core/api/topics';
import { createInMemoryServer } from './support/inMemoryServer';
import { ADMIN, createId } from './support/profiles';
import { fillField, pressButton, pressControl, renderScreen } from './support/renderApp';

const TERM = { id: createId(1), name: 'Autumn', startDate: '2026-09-01', endDate: '2027-01-31' };
const INSTITUTION = {
  id: ADMIN.institutionId,
  name: ADMIN.institutionName,
  messagingAllowed: false,
  whatsappAllowed: false,
  attendanceApprovalRequired: true,
  terms: [TERM],
};

function createServer() {
  const server = createInMemoryServer(ADMIN);
  server.setResponse(institutionRoutes.getInstitution, INSTITUTION);
  return server;
}

test('a switch sends only its own field', async () => {
  const server = createServer();
  server.setResponse(institutionRoutes.updateInstitution, INSTITUTION);
  await renderScreen(server, 'Institution');
  await pressControl('switch', 'Parent messaging');
  expect(server.getRequests(institutionRoutes.updateInstitution)[0].body).toEqual({ messagingAllowed: true });
});

test('a switch returns to its stored value when the save fails', async () => {
  const server = createServer();
  server.setError(institutionRoutes.updateInstitution, 'internal_error');
  await renderScreen(server, 'Institution');
  await pressControl('switch', 'Parent messaging');
  await screen.findByText(/Something unexpected/);
  expect(await screen.findByRole('switch', { name: 'Parent messaging', checked: false })).toBeEnabled();
});

test('proposes a new term that starts the day after the last one', async () => {
  await renderScreen(createServer(), 'Terms');
  await screen.findByText('Autumn');
  await pressButton('Add term');
  expect(await screen.findByRole('button', { name: 'Start: 1 February 2027' })).toBeOnTheScreen();
});

test('names the term that the dates overlap', async () => {
  const server = createServer();
  server.setError(institutionRoutes.updateTerm, 'term_overlap', { termName: 'Spring' });
  await renderScreen(server, 'TermForm', { term: TERM });
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('These dates overlap another term: Spring');
});

test('renames an own topic', async () => {
  const server = createServer();
  server.setResponse(topicRoutes.renameTopic);
  await renderScreen(server, 'TopicForm', {
    topic: { topicId: createId(2), topicName: 'Puzzle', subjectId: 'lgs_math' },
  });
  await fillField('Topic name', 'Puzzles');
  await pressButton('Save');
  expect(server.getRequests(topicRoutes.renameTopic)[0].body).toEqual({ name: 'Puzzles' });
});
