import type { SeedContext } from './context.js';

export async function seedChecks(context: SeedContext): Promise<void> {
  void context;
}
