import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { Hazard } from '../../api/generatedApi';
import { t } from '../../i18n';
import {
  createRequiredTextSchema,
  createTextSchema,
  MAX_LONG_TEXT_LENGTH,
} from '../../utils/validation';

const MAX_HAZARD_TEXT_LENGTH = 300;

const ratingShape = {
  likelihood: z.number().nullable(),
  severity: z.number().nullable(),
  score: z.number(),
};

const ratingSchema = z.object(ratingShape);

/** A residual rating that was stored as a score alone has no likelihood or severity. */
export type RiskRating = z.output<typeof ratingSchema>;

export const hazardFormSchema = z
  .object({
    hazard: createRequiredTextSchema(t('risk.hazard.required'), MAX_HAZARD_TEXT_LENGTH),
    initial: ratingSchema
      .nullable()
      .pipe(
        z.object(
          { ...ratingShape, likelihood: z.number(), severity: z.number() },
          t('risk.hazard.ratingRequired'),
        ),
      ),
    controls: createTextSchema(MAX_LONG_TEXT_LENGTH),
    residual: ratingSchema
      .nullable()
      .pipe(z.object(ratingShape, t('risk.hazard.residualRequired'))),
    peopleAtRisk: createTextSchema(MAX_HAZARD_TEXT_LENGTH),
  })
  .refine(({ initial, residual }) => residual.score <= initial.score, {
    path: ['residual'],
    error: t('risk.hazard.residualTooHigh'),
  })
  .refine(({ initial, residual, controls }) => residual.score >= initial.score || controls !== '', {
    path: ['controls'],
    error: t('risk.hazard.controlsRequired'),
  })
  .transform(({ initial, residual, ...text }): Hazard => ({
    ...text,
    ...initial,
    residualLikelihood: residual.likelihood,
    residualSeverity: residual.severity,
    residual: residual.score,
  }));

type HazardFormValues = z.input<typeof hazardFormSchema>;
export type HazardFormControl = Control<HazardFormValues, unknown, Hazard>;

export function getHazardRatings(hazard: Hazard): { initial: RiskRating; residual: RiskRating } {
  const { likelihood, severity, score, residualLikelihood, residualSeverity, residual } = hazard;
  return {
    initial: { likelihood, severity, score },
    residual: { likelihood: residualLikelihood, severity: residualSeverity, score: residual },
  };
}

export function toHazardFormValues(hazard: Hazard | undefined): HazardFormValues {
  return {
    hazard: hazard?.hazard ?? '',
    controls: hazard?.controls ?? '',
    peopleAtRisk: hazard?.peopleAtRisk ?? '',
    ...(hazard ? getHazardRatings(hazard) : { initial: null, residual: null }),
  };
}
