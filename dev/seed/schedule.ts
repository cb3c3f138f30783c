import type { SeedContext } from './seedContext';

export function seedSchedule(context: SeedContext): Promise<void> {
  void context;
  return Promise.resolve();
}
