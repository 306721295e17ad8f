import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { FacilityTile } from './FacilityTile';
import { type SetupStepProps, toggleKey } from './setupPlan';
import { StepHeading } from './StepHeading';

const MIN_TILE_WIDTH = 160;
const MAX_COLUMN_COUNT = 4;

export function FacilitiesStep({
  control,
  facilities,
  parkName,
}: SetupStepProps & { parkName: string }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { field } = useController({ control, name: 'facilityKeys' });
  const columnCount = Math.min(
    Math.floor(width / fontScale / MIN_TILE_WIDTH) || 1,
    MAX_COLUMN_COUNT,
  );

  return (
    <>
      <StepHeading
        title={t('library.setup.facilities.heading', { parkName })}
        message={t('library.setup.facilities.message')}
      />
      <View className="-m-1 flex-row flex-wrap">
        {facilities.map(facility => (
          <View key={facility.key} className="p-1" style={{ width: `${100 / columnCount}%` }}>
            <FacilityTile
              facility={facility}
              isSelected={field.value.includes(facility.key)}
              onPress={() => field.onChange(toggleKey(field.value, facility.key))}
            />
          </View>
        ))}
      </View>
    </>
  );
}
