export type IncidentRoutes = {
  IncidentList: { parkId?: string; isOpenOnly?: boolean };
  IncidentReport: { parkId?: string } | undefined;
  IncidentDetail: { incidentId: string };
};

export const incidentScreens = <></>;
