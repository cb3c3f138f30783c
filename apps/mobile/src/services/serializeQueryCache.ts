import type { PersistedClient } from '@tanstack/react-query-persist-client';

// Android cannot read a stored value over 2 MB, and a Turkish letter takes up to two bytes.
const MAX_SERIALIZED_LENGTH = 1_000_000;

/** Serializes the most recently fetched queries of `client` whose total length fits in `maxLength`. */
export function serializeQueryCache(client: PersistedClient, maxLength = MAX_SERIALIZED_LENGTH): string {
  const newestQueries = [...client.clientState.queries].sort(
    (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingLength = maxLength;
  for (const query of newestQueries) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    queries.push(query);
    remainingLength -= length;
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
