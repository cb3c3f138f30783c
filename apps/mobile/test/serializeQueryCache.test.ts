import { serializeQueryCache } from '../src/services/serializeQueryCache';

const MAX_LENGTH = 2500;

function createQuery(queryHash: string, dataUpdatedAt: number, dataLength = 1000) {
  return { queryHash, state: { dataUpdatedAt, data: 'x'.repeat(dataLength) } };
}

function listStoredHashes(queries: object[]) {
  const { clientState } = JSON.parse(serializeQueryCache({ clientState: { queries } }, MAX_LENGTH));
  return clientState.queries.map(({ queryHash }) => queryHash);
}

test('drops the oldest query when the cache exceeds its limit', () => {
  const queries = [createQuery('oldest', 1), createQuery('newest', 3), createQuery('newer', 2)];
  expect(listStoredHashes(queries)).toEqual(['newest', 'newer']);
});

test('keeps older queries when the newest alone exceeds the limit', () => {
  expect(listStoredHashes([createQuery('small', 1), createQuery('oversized', 2, 3000)])).toEqual(['small']);
});
