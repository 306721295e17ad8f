export type RiskRoutes = {
  RiskAssessments: { parkId?: string } | undefined;
  RiskAssessmentDetail: { assessmentId: string };
};

export const riskScreens = <></>;
