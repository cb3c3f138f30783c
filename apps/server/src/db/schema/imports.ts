import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { ColumnMapping } from '@netrota/core/domain/columnMapping';
import { allowAdmin } from '../policies';
import { institutions } from './institutions';

/** The mapping that an admin confirmed for a file's header. */
export const columnMappings = pgTable(
  'column_mappings',
  {
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    /** A hash, because the first row of a file without a header holds a student's name. */
    headerHash: text().notNull(),
    mapping: jsonb().$type<ColumnMapping>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.institutionId, table.headerHash] }), allowAdmin(table)],
);
