import type { SeedContext } from './seedContext';

export function seedQuizzes(context: SeedContext): Promise<void> {
  void context;
  return Promise.resolve();
}
