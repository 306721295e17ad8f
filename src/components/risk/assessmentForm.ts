import { z } from 'zod';
import type { Hazard, RiskAssessment } from '../../api/generatedApi';
import { t } from '../../i18n';
import { getNextReviewDate, getReviewStatus } from '../../utils/risk';
import { getParkDate } from '../../utils/time';
import { createRequiredTextSchema } from '../../utils/validation';

export function createReviewDateSchema(getNow: () => Date) {
  return z.string().refine(date => date >= getParkDate(getNow()), t('risk.review.pastDate'));
}

export function createAssessmentFormSchema(getNow: () => Date) {
  return z.object({
    title: createRequiredTextSchema(t('risk.editor.titleRequired')),
    parkId: z.string().min(1, t('common.validation.park')),
    // Each hazard was validated by its own form.
    hazards: z.array(z.custom<Hazard>()),
    reviewOn: createReviewDateSchema(getNow),
  });
}

export type AssessmentFormValues = z.output<ReturnType<typeof createAssessmentFormSchema>>;

/** Keeps the review date unless it is an approved one that is due: this edit is then its review. */
export function suggestReviewDate({ status, reviewOn }: RiskAssessment, now: Date): string {
  const isReviewDue = status === 'approved' && getReviewStatus(reviewOn, now) !== undefined;
  return reviewOn && !isReviewDue ? reviewOn : getNextReviewDate(now);
}
