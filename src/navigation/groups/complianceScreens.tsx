export type ComplianceRoutes = {
  Compliance: { parkId?: string };
  ModuleSettings: { parkId: string };
};

export const complianceScreens = <></>;
