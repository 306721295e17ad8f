export type DocumentRoutes = {
  Documents: { parkId?: string; expiryStatus?: 'expired' | 'expiring' } | undefined;
  DocumentDetail: { documentId: string };
};

export const documentScreens = <></>;
