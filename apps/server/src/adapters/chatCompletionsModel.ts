import OpenAI from 'openai';
import type { LanguageModel } from '../dependencies';

const MAX_REPLY_TOKENS = 1000;

interface ChatCompletionsConfig {
  /** The address to which `/chat/completions` is appended. */
  baseUrl: string;
  model: string;
  /** A self-hosted model may need none. */
  apiKey?: string;
}

export function createChatCompletionsModel({ baseUrl, model, apiKey }: ChatCompletionsConfig): LanguageModel {
  const client = new OpenAI({
    // The client replaces an empty address with its vendor's, so an invalid one must throw here.
    baseURL: new URL(baseUrl).href,
    // The client refuses to start without a key.
    apiKey: apiKey || 'none',
    // These three would otherwise be read from the environment, and debug logs hold the question.
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
  });

  return {
    async generateReply({ instruction, prompt, signal }) {
      const completion = await client.chat.completions.create(
        {
          model,
          max_tokens: MAX_REPLY_TOKENS,
          messages: [
            { role: 'system', content: instruction },
            { role: 'user', content: prompt },
          ],
        },
        { signal },
      );
      return completion.choices[0]?.message.content ?? '';
    },
  };
}
