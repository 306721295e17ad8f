import type { SeedContext } from './context.js';

export async function seedTeam(context: SeedContext): Promise<void> {
  void context;
}
