import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  MAX_LONG_TEXT_LENGTH,
} from '../../http/schemas.js';
import { isMatrixScore } from './scoring.js';

const MAX_HAZARD_TEXT_LENGTH = 300;

function createRatingSchema(label: string) {
  const message = `Choose a ${label} from 1 to 5.`;
  return z.int(message).min(1, message).max(5, message);
}

export const hazardSchema = z
  .object({
    hazard: z.string(),
    peopleAtRisk: z.string(),
    likelihood: z.int(),
    severity: z.int(),
    score: z.int(),
    controls: z.string(),
    /** Both ratings are null if the request gave `residual` alone. */
    residualLikelihood: z.int().nullable(),
    residualSeverity: z.int().nullable(),
    residual: z.int(),
  })
  .meta({ id: 'Hazard' });

export type Hazard = z.output<typeof hazardSchema>;

function getResidualError({ score, residual, residualLikelihood, residualSeverity }: Hazard) {
  if ((residualLikelihood === null) !== (residualSeverity === null)) {
    return 'Give both the likelihood and the severity after controls.';
  }
  const ratedResidual =
    residualLikelihood && residualSeverity && residualLikelihood * residualSeverity;
  if (!isMatrixScore(residual) || residual !== (ratedResidual ?? residual)) {
    return 'The risk after controls must be its likelihood × its severity, each from 1 to 5.';
  }
  if (residual > score) {
    return 'The risk after controls can’t be higher than the risk before them.';
  }
  return undefined;
}

/** Takes the residual risk as a score, as two ratings or as both. It defaults to the initial score. */
export const hazardInputSchema = z
  .object({
    hazard: createRequiredTextSchema('hazard', MAX_HAZARD_TEXT_LENGTH),
    peopleAtRisk: createTextSchema('people at risk', MAX_HAZARD_TEXT_LENGTH).default(''),
    likelihood: createRatingSchema('likelihood'),
    severity: createRatingSchema('severity'),
    controls: createTextSchema('controls', MAX_LONG_TEXT_LENGTH).default(''),
    residualLikelihood: createRatingSchema('likelihood').nullable().default(null),
    residualSeverity: createRatingSchema('severity').nullable().default(null),
    residual: z.int().min(1).max(25).optional(),
  })
  .transform((input, context): Hazard => {
    const { likelihood, severity, residualLikelihood, residualSeverity } = input;
    const hazard = {
      ...input,
      score: likelihood * severity,
      residual:
        input.residual ?? (residualLikelihood ?? likelihood) * (residualSeverity ?? severity),
    };
    const message = getResidualError(hazard);
    if (message) {
      context.addIssue({ code: 'custom', path: ['residual'], message });
    }
    return hazard;
  });
