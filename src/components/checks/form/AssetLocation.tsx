import { View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectParkWork } from '../../../sync/parkWork/selectors';
import { AppText } from '../../common/AppText';
import { InlineIcon } from '../../common/InlineIcon';
import type { Check } from './check';

/** Says where to find the asset of `check`, if it has a location note. */
export function AssetLocation({ check: { parkId, assetId } }: { check: Check }) {
  const locationNote = useAppSelector(
    state => selectParkWork(state, parkId)?.assets.find(({ id }) => id === assetId)?.locationNote,
  );
  if (!locationNote) {
    return null;
  }
  return (
    <View className="-my-1 flex-row items-center gap-1.5">
      <InlineIcon name="map-marker-outline" size={18} />
      <AppText variant="caption" color="foreground-muted" className="flex-1">
        {locationNote}
      </AppText>
    </View>
  );
}
