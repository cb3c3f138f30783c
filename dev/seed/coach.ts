import { subHours } from 'date-fns/subHours';
import { coachMessages } from '../../apps/server/src/db/schema/coach';
import type { SeedContext } from './seedContext';

const EXCHANGES = [
  {
    hoursAgo: 48,
    question: 'Paragraf sorularında süre yetişmiyor, ne yapabilirim?',
    reply:
      'Önce soru kökünü, sonra paragrafı oku. Her gün 15 soruyu 18 dakikada çözmeyi dene; iki dakikayı geçen soruyu işaretleyip sona bırak.',
  },
  {
    hoursAgo: 1,
    question: '48 kök dışına nasıl çıkar?',
    reply:
      'Sayıyı, en büyük tam kare çarpanıyla yaz:\n48 = 16 × 3\n\n√16 = 4 olduğu için √48 = 4√3 olur. Şimdi √75 için sen dene.',
  },
];

/** Gives the LGS student a thread. The YKS student's stays empty. */
export async function seedCoach({ db, institutionId, logins, now }: SeedContext): Promise<void> {
  for (const { hoursAgo, question, reply } of EXCHANGES) {
    const fields = { institutionId, studentId: logins.student.id, createdAt: subHours(now, hoursAgo) };
    await db.insert(coachMessages).values([
      { ...fields, role: 'user', text: question },
      { ...fields, role: 'assistant', text: reply },
    ]);
  }
}
