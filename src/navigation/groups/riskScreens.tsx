import type { RiskAssessment } from '../../api/generatedApi';
import { RiskAssessmentDetailScreen } from '../../screens/risk/RiskAssessmentDetailScreen';
import { RiskAssessmentEditScreen } from '../../screens/risk/RiskAssessmentEditScreen';
import { Stack } from '../stack';

export type RiskRoutes = {
  RiskAssessments: { parkId?: string } | undefined;
  RiskAssessmentDetail: { assessmentId: string; version?: number };
  /** Edits `assessment`, or creates one: a copy of `copySource`, or an empty one for `parkId`. */
  RiskAssessmentEdit: { assessment?: RiskAssessment; copySource?: RiskAssessment; parkId?: string };
};

export const riskScreens = (
  <>
    <Stack.Screen name="RiskAssessmentDetail" component={RiskAssessmentDetailScreen} />
    <Stack.Screen name="RiskAssessmentEdit" component={RiskAssessmentEditScreen} />
  </>
);
