import { createFamily } from './notificationFactories';
import type { TestServer } from './testServer';
import { openTestSocket } from './testSocket';

export const QUESTION = { type: 'ask', text: 'Ne çalışmalıyım?', track: 'LGS', weakTopics: [] };

/** Creates a student with an open coach socket. */
export async function startConversation(server: TestServer) {
  const family = await createFamily(server);
  const connection = await openTestSocket(server.app, '/coach', family.student);
  const askQuestion = (fields = {}) => connection.exchangeMessage({ ...QUESTION, ...fields });

  async function askQuestions(questionCount: number) {
    for (let index = 0; index < questionCount; index++) await askQuestion();
  }

  const getStatus = async () => (await family.student.get('/coach/status')).body;
  return { ...family, ...connection, askQuestion, askQuestions, getStatus };
}
