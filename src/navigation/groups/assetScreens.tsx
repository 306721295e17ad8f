import type { ModuleKey } from '../../api/generatedApi';

export type AssetRoutes = {
  AssetDetail: { assetId: string };
  AssetEdit: { assetId: string } | { parkId: string; moduleKey: ModuleKey };
};

export const assetScreens = <></>;
