import type { SeedContext } from './seedContext';

export function seedProgram(context: SeedContext): Promise<void> {
  void context;
  return Promise.resolve();
}
