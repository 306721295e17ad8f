import { AssetBatchScreen } from '../../screens/assets/AssetBatchScreen';
import { AssetDetailScreen } from '../../screens/assets/AssetDetailScreen';
import { AssetEditScreen } from '../../screens/assets/AssetEditScreen';
import type { ModuleScope } from '../DashboardNavigator';
import { Stack } from '../stack';

export type AssetRoutes = {
  AssetDetail: { assetId: string };
  AssetEdit: { assetId: string } | ModuleScope;
  AssetBatch: ModuleScope;
};

export const assetScreens = (
  <>
    <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
    <Stack.Screen name="AssetEdit" component={AssetEditScreen} />
    <Stack.Screen name="AssetBatch" component={AssetBatchScreen} />
  </>
);
