import type { SeedContext } from './context.js';

export async function seedRiskAssessments(context: SeedContext): Promise<void> {
  void context;
}
