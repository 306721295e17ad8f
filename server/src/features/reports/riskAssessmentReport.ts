import { queryOptionalRow } from '../../db/query.js';
import { ApiError } from '../../http/errors.js';
import { addCaption, addHeading, addTiles, type Tile } from '../../pdf/blocks.js';
import type { PageLayout } from '../../pdf/PageLayout.js';
import { addFacts, addTable, type Cell } from '../../pdf/table.js';
import { formatCalendarDate, formatDateAtTime, getParkDate } from '../../utils/time.js';
import type { ActorContext } from '../auth/actor.js';
import type { Hazard } from '../riskAssessments/hazards.js';
import { getRiskLevel } from '../riskAssessments/scoring.js';
import { getVisibleRiskAssessment } from '../riskAssessments/service.js';
import { formatEnumValue, formatQuantity } from './formatting.js';
import type { Report } from './sendReport.js';

const LEVEL_TONES = { low: 'success', medium: 'warning', high: 'danger' } as const;

interface ApprovedAssessment {
  parkId: string;
  version: number;
  title: string;
  hazards: Hazard[];
  reviewOn: string;
  approvedByName: string;
  approvedAt: Date;
}

function describeScore(score: number): Omit<Tile, 'label'> {
  const level = getRiskLevel(score);
  return { value: `${score} ${formatEnumValue(level)}`, tone: LEVEL_TONES[level] };
}

function toScoreCell(score: number, likelihood: number | null, severity: number | null): Cell {
  const { value, tone } = describeScore(score);
  return { text: likelihood ? `${value}\n${likelihood} × ${severity}` : value, tone, isBold: true };
}

async function addAssessment(layout: PageLayout, assessment: ApprovedAssessment, today: string) {
  const { hazards, reviewOn } = assessment;
  const isReviewOverdue = reviewOn < today;
  addTiles(layout, [
    {
      label: 'Highest risk before controls',
      ...describeScore(Math.max(...hazards.map(({ score }) => score))),
    },
    {
      label: 'Highest risk after controls',
      ...describeScore(Math.max(...hazards.map(({ residual }) => residual))),
    },
    {
      label: isReviewOverdue ? 'Review overdue' : 'Next review',
      value: formatCalendarDate(reviewOn),
      tone: isReviewOverdue ? 'danger' : 'neutral',
    },
  ]);
  await addFacts(layout, [
    ['Approved by', assessment.approvedByName],
    ['Approved on', formatDateAtTime(assessment.approvedAt)],
  ]);
  addHeading(layout, 'Hazards and controls');
  await addTable(layout, {
    columns: [
      { title: 'No.', width: 24 },
      { title: 'Hazard', width: 116 },
      { title: 'Who is at risk', width: 82 },
      { title: 'Risk before', width: 60 },
      { title: 'Controls' },
      { title: 'Risk after', width: 58 },
    ],
    items: hazards,
    toRow: (hazard, index) => ({
      cells: [
        String(index + 1),
        { text: hazard.hazard, isBold: true },
        hazard.peopleAtRisk || 'Not recorded',
        toScoreCell(hazard.score, hazard.likelihood, hazard.severity),
        hazard.controls || 'None recorded',
        toScoreCell(hazard.residual, hazard.residualLikelihood, hazard.residualSeverity),
      ],
    }),
  });
  addCaption(
    layout,
    'Risk is likelihood × severity, each from 1 to 5. A score of 1 to 6 is low, 8 to 12 is medium and 15 to 25 is high.',
  );
}

/** Anyone who can read the approved version can export it. */
export async function prepareRiskAssessmentReport(
  context: ActorContext,
  id: string,
): Promise<Report> {
  await getVisibleRiskAssessment(context, id);
  const assessment = await queryOptionalRow<ApprovedAssessment>(
    context.db,
    'SELECT * FROM approved_risk_assessments WHERE id = $1',
    [id],
  );
  if (!assessment) {
    throw new ApiError('conflict', 'Approve this risk assessment before you export it.');
  }
  const { parkId, title, version, hazards } = assessment;
  return {
    kind: 'Risk assessment',
    title,
    subtitle: `Approved version ${version} · ${formatQuantity(hazards.length, 'hazard')}`,
    parkId,
    size: 'small',
    auditEvent: {
      entityType: 'risk_assessment',
      entityId: id,
      entityLabel: title,
      detail: `Version ${version}.`,
    },
    addContent: layout => addAssessment(layout, assessment, getParkDate(context.now)),
  };
}
