import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../common/RowGroup';
import { AssetCountField } from './AssetCountField';
import { FacilityIllustration } from './FacilityIllustration';
import type { SetupStepProps } from './setupPlan';
import { StepHeading } from './StepHeading';

/** `facilities` holds the selected facilities only. */
export function CountsStep({ control, facilities }: SetupStepProps) {
  const { t } = useTranslation();
  return (
    <>
      <StepHeading
        title={t('library.setup.counts.heading')}
        message={t('library.setup.counts.message')}
      />
      <RowGroup>
        {facilities.map(
          facility =>
            facility.asset && (
              <View key={facility.key} className="flex-row gap-3 p-4">
                <FacilityIllustration facility={facility} size={44} />
                <View className="flex-1">
                  <AssetCountField
                    control={control}
                    facilityKey={facility.key}
                    asset={facility.asset}
                  />
                </View>
              </View>
            ),
        )}
      </RowGroup>
    </>
  );
}
