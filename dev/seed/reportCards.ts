import type { SeedContext } from './seedContext';

export function seedReportCards(context: SeedContext): Promise<void> {
  void context;
  return Promise.resolve();
}
