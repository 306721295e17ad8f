import type { SeedContext } from './context.js';

export async function seedSupport(context: SeedContext): Promise<void> {
  void context;
}
