import type { SeedContext } from './seedContext';

export function seedAnswerKeys(context: SeedContext): Promise<void> {
  void context;
  return Promise.resolve();
}
