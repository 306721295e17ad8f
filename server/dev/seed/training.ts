import type { SeedContext } from './context.js';

export async function seedTraining(context: SeedContext): Promise<void> {
  void context;
}
