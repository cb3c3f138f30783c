import type { AnalyticsSummary } from '@netrota/core/api/analytics';
import type { UserTransaction } from '../../db/runUserTransaction';
import { listFollowUps } from './followUps';

const HOME_FOLLOW_UP_COUNT = 3;

export async function getAnalyticsSummary(transaction: UserTransaction): Promise<AnalyticsSummary> {
  const followUps = await listFollowUps(transaction);
  return { followUpCount: followUps.length, followUps: followUps.slice(0, HOME_FOLLOW_UP_COUNT) };
}
