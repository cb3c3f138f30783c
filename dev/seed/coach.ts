import type { SeedContext } from './seedContext';

export function seedCoach(context: SeedContext): Promise<void> {
  void context;
  return Promise.resolve();
}
