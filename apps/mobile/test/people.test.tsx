import { screen } from '@testing-library/react-native';
import { classRoutes } from '@netrota/core/api/classes';
import { inviteRoutes } from '@netrota/core/api/invites';
import { userRoutes } from '@netrota/core/api/users';
import { createInMemoryServer } from './support/inMemoryServer';
import { ADMIN, createId } from './support/profiles';
import { advanceTime, fillField, pressButton, pressControl, renderScreen } from './support/renderApp';
import { createPage } from './support/resultFixtures';

const CLASS_12A = {
  id: createId(1),
  name: '12-A',
  gradeLevel: 12,
  examTrack: 'YKS',
  studentCount: 2,
  teacherIds: [],
};

function createUser(index: number, fullName: string, role = 'student') {
  return {
    id: createId(index),
    fullName,
    role,
    status: 'pending',
    isGuidance: false,
    email: null,
    phone: null,
    locale: 'tr',
    classId: null,
    className: null,
    studentNumber: null,
    examTrack: null,
    studyField: null,
    childNames: [],
    linkedUsers: [],
    taughtClasses: [],
    invite: null,
    invitedAt: null,
  };
}

const ADA = createUser(10, 'Ada Kaya');
const BERK = createUser(11, 'Berk Çelik');
const PARENT_OF_ADA = { ...createUser(12, 'Nur Kaya', 'parent'), linkedUsers: [ADA] };

function createServer(user = ADA) {
  const server = createInMemoryServer(ADMIN);
  server.setResponse(classRoutes.listClasses, createPage([CLASS_12A]));
  server.setResponse(userRoutes.listUsers, createPage([ADA, BERK]));
  server.setResponse(userRoutes.getUser, user);
  server.setResponse(userRoutes.createUser, { id: user.id, inviteCode: 'ABCDE-23456' });
  server.setResponse(inviteRoutes.listRecipientsWithoutEmail, createPage([ADA, BERK]));
  server.setResponse(inviteRoutes.issueCode, ({ params }) => ({
    code: 'ABCDE-23456',
    expiresAt: '2027-01-22T09:00:00Z',
    message: `code of ${params.userId}`,
  }));
  for (const route of [
    userRoutes.linkChild,
    userRoutes.unlinkChild,
    userRoutes.deactivateUsers,
    classRoutes.moveStudents,
  ])
    server.setResponse(route);
  return server;
}

describe('user list', () => {
  test('searches within the chosen role', async () => {
    const server = createServer();
    await renderScreen(server, 'People');
    await pressControl('radio', 'Parent');
    await fillField('Search', 'ışık');
    await advanceTime(250);
    expect(server.getRequests(userRoutes.listUsers).at(-1).query).toMatchObject({
      role: 'parent',
      search: 'ışık',
    });
  });

  test('invites a new institution to import its roster', async () => {
    const server = createServer();
    server.setResponse(userRoutes.listUsers, createPage([{ ...ADA, id: ADMIN.id }]));
    await renderScreen(server, 'People');
    expect(await screen.findByText('Nobody else is here yet')).toBeOnTheScreen();
  });
});

describe('user form', () => {
  test("selects the class's track for a new student", async () => {
    await renderScreen(createServer(), 'UserForm', { classId: CLASS_12A.id });
    expect(await screen.findByRole('tab', { name: 'YKS', selected: true })).toBeOnTheScreen();
  });

  test('creates a parent with the picked child', async () => {
    const server = createServer();
    await renderScreen(server, 'UserForm', {});
    await pressControl('tab', 'Parent');
    await fillField('Full name', 'Nur Kaya');
    await pressButton(/Link a student/);
    await pressButton(/Ada Kaya/);
    await pressButton('Save');
    expect(server.getRequests(userRoutes.createUser)[0].body).toMatchObject({
      role: 'parent',
      email: null,
      childIds: [ADA.id],
    });
  });

  test('shows a duplicate student number beside its field', async () => {
    const server = createServer();
    server.setError(userRoutes.updateUser, 'student_number_taken');
    await renderScreen(server, 'UserForm', { userId: ADA.id });
    await fillField('Student number', '164');
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Another student has this number/);
  });
});

describe('user detail', () => {
  test('unlinks a child after a confirmation', async () => {
    const server = createServer(PARENT_OF_ADA);
    await renderScreen(server, 'UserDetail', { userId: PARENT_OF_ADA.id });
    await pressButton('Unlink: Ada Kaya');
    await pressButton('Unlink');
    expect(server.getRequests(userRoutes.unlinkChild)).toMatchObject([
      { params: { parentId: PARENT_OF_ADA.id, studentId: ADA.id } },
    ]);
  });

  test('shares the code on screen without issuing another', async () => {
    const server = createServer();
    await renderScreen(server, 'UserDetail', { userId: ADA.id });
    await pressButton(/Create an invite code/);
    await pressButton('Share the code');
    expect(server.getRequests(inviteRoutes.issueCode)).toHaveLength(1);
  });
});

describe('student selection', () => {
  test('moves all selected students to the chosen class', async () => {
    const server = createServer();
    await renderScreen(server, 'StudentSelection', {});
    await pressButton(/Select all/);
    await pressButton('Move');
    await pressControl('radio', /YKS · 2 students/);
    expect(server.getRequests(classRoutes.moveStudents)).toMatchObject([
      { params: { classId: CLASS_12A.id }, body: { studentIds: [ADA.id, BERK.id] } },
    ]);
  });

  test('moves the students once when a class is tapped twice', async () => {
    const server = createServer();
    server.setResponse(classRoutes.moveStudents, () => new Promise(() => {}));
    await renderScreen(server, 'StudentSelection', {});
    await pressButton(/Select all/);
    await pressButton('Move');
    await pressControl('radio', /YKS · 2 students/);
    await pressControl('radio', /YKS · 2 students/);
    expect(server.getRequests(classRoutes.moveStudents)).toHaveLength(1);
  });

  test('says how many students a deactivation affects', async () => {
    await renderScreen(createServer(), 'StudentSelection', {});
    await pressControl('checkbox', /Berk Çelik/);
    await pressButton('Deactivate');
    expect(await screen.findByText(/^1 student will be signed out/)).toBeOnTheScreen();
  });
});

describe('invites without e-mail', () => {
  test('shares one message for each recipient in turn', async () => {
    const { services } = await renderScreen(createServer(), 'InviteSteps');
    await pressButton('Share the code');
    await screen.findByText('Berk Çelik');
    await pressButton('Share the code');
    expect(services.shareSheet.shareText.mock.calls).toEqual([[`code of ${ADA.id}`], [`code of ${BERK.id}`]]);
  });

  test('stays on the recipient when the share sheet is dismissed', async () => {
    const { services } = await renderScreen(createServer(), 'InviteSteps');
    services.shareSheet.shareText.mockResolvedValue(false);
    await pressButton('Share the code');
    await screen.findByText('ABCDE-23456');
    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });
});
