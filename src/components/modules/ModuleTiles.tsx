import { useNavigation } from '@react-navigation/native';
import type { Park } from '../../api/generatedApi';
import type { DashboardNavigation } from '../../navigation/DashboardNavigator';
import type { ModuleCounts } from '../../utils/taskCounts';
import { TileGrid } from '../common/TileGrid';
import { ModuleTile } from './ModuleTile';

export function ModuleTiles({ park, summaries }: { park: Park; summaries: ModuleCounts[] }) {
  const navigation = useNavigation<DashboardNavigation>();
  return (
    <TileGrid>
      {summaries.map(summary => (
        <ModuleTile
          key={summary.key}
          summary={summary}
          isEnabled={park.enabledModules.includes(summary.key)}
          onPress={() => navigation.navigate('Module', { parkId: park.id, moduleKey: summary.key })}
        />
      ))}
    </TileGrid>
  );
}
