export type SyncRoutes = {
  Sync: undefined;
};

export const syncScreens = <></>;
