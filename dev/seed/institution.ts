import { createTopic } from '../../apps/server/src/modules/topics/service';
import type { Database } from '../../apps/server/src/db/pools';

const OWN_TOPICS = [
  { subjectId: 'lgs_math', name: 'Yeni Nesil Problemler' },
  { subjectId: 'lgs_science', name: 'Deney Yorumlama' },
  { subjectId: 'tyt_turkish', name: 'Paragrafta Hız' },
];

export async function seedOwnTopics(db: Database, institutionId: string): Promise<void> {
  for (const topic of OWN_TOPICS) await createTopic(db, institutionId, topic);
}
