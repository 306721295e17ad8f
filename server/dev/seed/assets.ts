import type { SeedContext } from './context.js';

export async function seedAssets(context: SeedContext): Promise<void> {
  void context;
}
