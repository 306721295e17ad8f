import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSheet } from '../../hooks/useSheet';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Field } from '../form/Field';
import type { HazardFormControl } from './hazardForm';
import { RiskBadge } from './RiskBadge';
import { RiskMatrix } from './RiskMatrix';
import { RiskMatrixCaption } from './RiskMatrixCaption';

export function ResidualRiskField({ control }: { control: HazardFormControl }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'residual' });
  const initialRating = useWatch({ control, name: 'initial' });
  const sheet = useSheet();
  const label = t('risk.matrix.residual');
  return (
    <Field ref={field.ref} error={fieldState.error?.message}>
      <Card isAlert={fieldState.invalid}>
        <ListRow
          title={label}
          badge={field.value && <RiskBadge score={field.value.score} />}
          trailing={<Icon name="chevron-right" />}
          onPress={sheet.open}
        />
        <Sheet
          sheet={sheet}
          title={label}
          subtitle={t('risk.matrix.residualHint')}
          footer={<Button label={t('common.actions.done')} onPress={sheet.close} />}
        >
          <View className="gap-2.5">
            <RiskMatrixCaption value={field.value} />
            <RiskMatrix
              label={label}
              value={field.value}
              maxScore={initialRating?.score}
              onChange={field.onChange}
            />
          </View>
        </Sheet>
      </Card>
    </Field>
  );
}
