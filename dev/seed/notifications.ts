import type { SeedContext } from './seedContext';

export function seedNotifications(context: SeedContext): Promise<void> {
  void context;
  return Promise.resolve();
}
