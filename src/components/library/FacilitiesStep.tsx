import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toggleItem } from '../../utils/collections';
import { TileGrid } from '../common/TileGrid';
import { FacilityTile } from './FacilityTile';
import type { SetupStepProps } from './setupPlan';
import { StepHeading } from './StepHeading';

const GRID_LAYOUT = { columnCounts: [4, 3, 2, 1], minColumnWidth: 144 };

export function FacilitiesStep({
  control,
  facilities,
  parkName,
}: SetupStepProps & { parkName: string }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'facilityKeys' });

  return (
    <>
      <StepHeading
        title={t('library.setup.facilities.heading', { parkName })}
        message={t('library.setup.facilities.message')}
      />
      <TileGrid {...GRID_LAYOUT}>
        {facilities.map(facility => (
          <FacilityTile
            key={facility.key}
            facility={facility}
            isSelected={field.value.includes(facility.key)}
            onPress={() => field.onChange(toggleItem(field.value, facility.key))}
          />
        ))}
      </TileGrid>
    </>
  );
}
