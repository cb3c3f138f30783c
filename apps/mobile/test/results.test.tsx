import { screen } from '@testing-library/react-native';
import { resultRoutes } from '@netrota/core/api/results';
import { LIGHT_COLORS } from '../src/theme/colors';
import { createInMemoryServer } from './support/inMemoryServer';
import { PARENT, SIBLING, STUDENT } from './support/profiles';
import { fillField, pressButton, pressControl, renderScreen } from './support/renderApp';
import { createPage, createReport, createResult, EXPONENTS } from './support/resultFixtures';

async function renderExamsTab({
  results = [createResult(3), createResult(2), createResult(1)],
  report = createReport(),
  segment = 'results',
}) {
  const server = createInMemoryServer(STUDENT);
  server.setResponse(resultRoutes.listResults, createPage(results));
  server.setResponse(resultRoutes.getResult, ({ params }) =>
    results.find(({ examId }) => examId === params.examId),
  );
  server.setResponse(resultRoutes.getProgress, report);
  await renderScreen(server, 'Exams', { segment });
  return server;
}

function listExamTitles() {
  return screen.getAllByText(/^Exam \d$/).map((element) => element.props.children);
}

describe('result list', () => {
  test('explains that there are no results yet', async () => {
    await renderExamsTab({ results: [] });
    expect(await screen.findByText('No exam results yet; your institution will add them.')).toBeOnTheScreen();
  });

  test.each(['Pusula', 'TYT'])('filters by %s', async (filterLabel) => {
    await renderExamsTab({
      results: [createResult(2, { publisher: 'Pusula', type: 'TYT' }), createResult(1, { type: 'AYT' })],
    });
    await pressButton('Filter');
    await pressControl('radio', filterLabel);
    expect(listExamTitles()).toEqual(['Exam 2']);
  });

  test('filters by start date', async () => {
    await renderExamsTab({});
    await pressButton('Filter');
    await pressButton('From: Select');
    await fillField('From picker', '2026-12-02');
    expect(listExamTitles()).toEqual(['Exam 3', 'Exam 2']);
  });

  test('shows the results of the child that a parent selects', async () => {
    const server = createInMemoryServer(PARENT);
    server.setResponse(resultRoutes.listResults, ({ params }) =>
      createPage([createResult(params.studentId === SIBLING.id ? 2 : 1)]),
    );
    await renderScreen(server, 'Exams');
    await pressButton('Switch child: Elif Yılmaz');
    await pressControl('radio', /Mert Yılmaz/);
    expect(await screen.findByText('Exam 2')).toBeOnTheScreen();
  });
});

describe('comparison', () => {
  test('shows the change from the oldest selected exam to the newest', async () => {
    await renderExamsTab({ results: [createResult(2), createResult(1, { totalNet: 62 })] });
    await pressButton('Compare');
    await pressControl('checkbox', /Exam 2/);
    await pressControl('checkbox', /Exam 1/);
    await pressButton('Compare 2 exams');
    expect(await screen.findByText('+6.68')).toBeOnTheScreen();
  });

  test('disables exams of another type', async () => {
    await renderExamsTab({ results: [createResult(2, { type: 'TYT' }), createResult(1, { type: 'AYT' })] });
    await pressButton('Compare');
    await pressControl('checkbox', /Exam 2/);
    expect(screen.getByRole('checkbox', { name: /Exam 1/ })).toBeDisabled();
  });

  test('disables a sixth exam', async () => {
    await renderExamsTab({ results: [6, 5, 4, 3, 2, 1].map((examNumber) => createResult(examNumber)) });
    await pressButton('Compare');
    for (const examNumber of [1, 2, 3, 4, 5]) await pressControl('checkbox', `Exam ${examNumber}`);
    expect(screen.getByRole('checkbox', { name: /Exam 6/ })).toBeDisabled();
  });
});

describe('exam detail', () => {
  test('acceptance check 1: the exam detail shows Math net 14.00', async () => {
    await renderExamsTab({});
    await pressButton(/Exam 1/);
    expect(await screen.findByText('14.00')).toBeOnTheScreen();
  });

  test('shows the topic rows below a pressed subject', async () => {
    await renderExamsTab({
      results: [createResult(1, { topics: [{ ...EXPONENTS, correct: 1, wrong: 2, blank: 1 }] })],
    });
    await pressButton(/Exam 1/);
    await pressButton(/Mathematics/);
    expect(screen.getByRole('button', { name: /Exponents/ })).toHaveTextContent('Exponents1C 2W 1B25%');
  });

  test('shows a published class rank', async () => {
    await renderExamsTab({ results: [createResult(1, { classRank: 4, classSize: 24 })] });
    await pressButton(/Exam 1/);
    expect(await screen.findByText('4 / 24')).toBeOnTheScreen();
  });
});

describe('progress', () => {
  test('acceptance check 3: last-N scope with fewer exams', async () => {
    await renderExamsTab({ segment: 'progress' });
    await pressButton(/Report scope/);
    await pressControl('radio', 'Last 5');
    await pressButton('Apply');
    expect(await screen.findByText(/^3 of 5/)).toBeOnTheScreen();
  });

  test('opens on a subject when every result is partial', async () => {
    await renderExamsTab({
      segment: 'progress',
      report: createReport({ total: { averageNet: null, trend: null, points: [] } }),
    });
    expect(await screen.findByRole('radio', { name: 'Mathematics' })).toBeChecked();
  });

  test('shows "No data" for a topic without questions', async () => {
    await renderExamsTab({ segment: 'progress' });
    await pressControl('radio', 'Mathematics');
    await pressButton('11 topics without questions yet');
    expect(screen.getAllByText('No data')).toHaveLength(11);
  });
});

describe('strength map', () => {
  test('acceptance check 4: a topic at 35% is coloured weak', async () => {
    await renderExamsTab({ segment: 'strengthMap' });
    const tile = await screen.findByRole('button', { name: 'Exponents, 35%, weak, 20 questions' });
    expect(tile).toHaveStyle({ backgroundColor: LIGHT_COLORS.errorFill });
  });

  test('marks a topic with fewer than 3 questions as having little data', async () => {
    await renderExamsTab({
      segment: 'strengthMap',
      report: createReport({ topics: [{ ...EXPONENTS, correct: 2, wrong: 0, blank: 0, averageNet: 2 }] }),
    });
    expect(await screen.findByText('2 questions · little data')).toBeOnTheScreen();
  });

  test('shows a subject tile for results without topic rows', async () => {
    await renderExamsTab({ segment: 'strengthMap', report: createReport({ topics: [] }) });
    expect(await screen.findByRole('button', { name: /Whole subject, 75%, strong/ })).toBeOnTheScreen();
  });
});
