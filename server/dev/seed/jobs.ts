import type { SeedContext } from './context.js';

export async function seedJobs(context: SeedContext): Promise<void> {
  void context;
}
