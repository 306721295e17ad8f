import { t } from '../i18n';
import type { ColorToken } from '../theme/colors';

const HIGH_SCORE_PERCENT = 90;
const MEDIUM_SCORE_PERCENT = 75;

export function getScoreColor(percent: number): ColorToken {
  if (percent >= HIGH_SCORE_PERCENT) {
    return 'score-high';
  }
  return percent >= MEDIUM_SCORE_PERCENT ? 'score-medium' : 'score-low';
}

/** "94%", or "—" for null. */
export function formatScore(percent: number | null): string {
  return percent === null ? t('dashboard.score.none') : t('dashboard.score.percent', { percent });
}

/** The score as a screen reader announces it. */
export function getScoreLabel(percent: number | null): string {
  return percent === null
    ? t('dashboard.score.noneLabel')
    : t('dashboard.score.label', { percent });
}
