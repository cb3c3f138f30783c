import type { SeedContext } from './seedContext';

export function seedSchool(context: SeedContext): Promise<void> {
  void context;
  return Promise.resolve();
}
