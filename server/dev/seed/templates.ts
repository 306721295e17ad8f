import type { SeedContext } from './context.js';

export async function seedTemplates(context: SeedContext): Promise<void> {
  void context;
}
