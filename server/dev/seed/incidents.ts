import type { SeedContext } from './context.js';

export async function seedIncidents(context: SeedContext): Promise<void> {
  void context;
}
