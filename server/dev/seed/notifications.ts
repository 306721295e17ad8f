import type { SeedContext } from './context.js';

export async function seedNotifications(context: SeedContext): Promise<void> {
  void context;
}
