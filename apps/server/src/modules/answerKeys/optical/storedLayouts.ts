import { and, eq } from 'drizzle-orm';
import { FORM_7108, type OpticalLayout } from '@netrota/core/domain/opticalLayout';
import { mapConstraintErrors } from '../../../db/databaseErrors';
import { collateTurkish } from '../../../db/expressions';
import type { UserTransaction } from '../../../db/runUserTransaction';
import { opticalLayouts } from '../../../db/schema/answerKeys';
import { ApiError } from '../../../http/ApiError';

export async function listLayouts({ db, user }: UserTransaction): Promise<OpticalLayout[]> {
  const ownLayouts = await db
    .select()
    .from(opticalLayouts)
    .where(eq(opticalLayouts.institutionId, user.institutionId))
    .orderBy(collateTurkish(opticalLayouts.name));
  return [...ownLayouts, FORM_7108];
}

export async function getLayout(transaction: UserTransaction, layoutId: string): Promise<OpticalLayout> {
  const layout = (await listLayouts(transaction)).find(({ id }) => id === layoutId);
  if (!layout) throw new ApiError('invalid_reference', `opticalLayout "${layoutId}" does not exist`);
  return layout;
}

export async function saveLayout(
  { db, user }: UserTransaction,
  { id, ...values }: OpticalLayout,
): Promise<void> {
  await db
    .insert(opticalLayouts)
    .values({ ...values, id, institutionId: user.institutionId })
    .onConflictDoUpdate({ target: [opticalLayouts.institutionId, opticalLayouts.id], set: values })
    .catch(mapConstraintErrors({ optical_layouts_name_key: 'layout_name_taken' }));
}

export async function deleteLayout({ db, user }: UserTransaction, layoutId: string): Promise<void> {
  await db
    .delete(opticalLayouts)
    .where(and(eq(opticalLayouts.institutionId, user.institutionId), eq(opticalLayouts.id, layoutId)));
}
