import type { Page, PageQuery } from '@netrota/core/api/schemas';

interface PageableQuery<Row> {
  limit(rowCount: number): { offset(rowCount: number): PromiseLike<Row[]> };
}

/** Runs one page of an ordered `query`. The cursor is the offset of the page's first row. */
export async function fetchPage<Row>(
  query: PageableQuery<Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const offset = Number(cursor ?? 0);
  const rows = await query.limit(limit + 1).offset(offset);
  return { items: rows.slice(0, limit), nextCursor: rows.length > limit ? String(offset + limit) : null };
}

/** The response of a list that is always returned whole. */
export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
