import { expect, test } from 'vitest';
import { renderPdf } from '../../src/modules/reports/pdf/renderPdf';

const METADATA = { title: 'Report', locale: 'en' } as const;

test('the event loop runs between two items', async () => {
  const events: string[] = [];
  await renderPdf(METADATA, ['first', 'second'], (_, item) => {
    events.push(item);
    setImmediate(() => events.push('callback'));
  });
  expect(events).toEqual(['first', 'callback', 'second', 'callback']);
});

test('a short file does not wait for a long one', async () => {
  const drawnItems: string[] = [];
  const renderItems = (items: string[]) => renderPdf(METADATA, items, (_, item) => drawnItems.push(item));
  await Promise.all([renderItems(['long 1', 'long 2', 'long 3']), renderItems(['short'])]);
  expect(drawnItems).toEqual(['long 1', 'short', 'long 2', 'long 3']);
});
