import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../common/Card';
import { Field } from '../form/Field';
import type { HazardFormControl } from './hazardForm';
import { RiskMatrix } from './RiskMatrix';
import { RiskMatrixCaption } from './RiskMatrixCaption';

export function InitialRiskField({ control }: { control: HazardFormControl }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'initial' });
  return (
    <Field ref={field.ref} error={fieldState.error?.message}>
      <Card isAlert={fieldState.invalid} className="gap-2.5 px-2.5 pb-2.5 pt-4">
        <View className="px-1">
          <RiskMatrixCaption value={field.value} />
        </View>
        <RiskMatrix
          label={t('risk.matrix.initial')}
          value={field.value}
          onChange={field.onChange}
        />
      </Card>
    </Field>
  );
}
