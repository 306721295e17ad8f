export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsScreens = <></>;
