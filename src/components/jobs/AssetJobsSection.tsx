import { useNavigation } from '@react-navigation/native';
import type { Asset } from '../../api/generatedApi';
import { LinkedJobs } from './LinkedJobs';

export function AssetJobsSection({ asset }: { asset: Asset }) {
  const navigation = useNavigation();
  const { id: assetId, parkId, moduleKey } = asset;
  return (
    <LinkedJobs
      parkId={parkId}
      filter={{ assetId }}
      onRaise={() => navigation.navigate('JobReport', { parkId, moduleKey, assetId })}
      onSeeAll={() => navigation.navigate('JobList', { parkId, assetId, assetName: asset.name })}
    />
  );
}
