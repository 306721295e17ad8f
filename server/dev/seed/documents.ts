import type { SeedContext } from './context.js';

export async function seedDocuments(context: SeedContext): Promise<void> {
  void context;
}
