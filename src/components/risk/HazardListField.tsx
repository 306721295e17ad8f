import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Field } from '../form/Field';
import type { AssessmentFormValues } from './assessmentForm';
import { RiskChange } from './RiskChange';

interface HazardListFieldProps {
  control: Control<AssessmentFormValues>;
  /** An `index` equal to the number of hazards opens a new one. */
  onOpenHazard(index: number): void;
}

export function HazardListField({ control, onOpenHazard }: HazardListFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'hazards' });
  const hazards = field.value;
  return (
    <Field ref={field.ref} label={t('risk.editor.hazards')} error={fieldState.error?.message}>
      <View className="gap-2">
        {hazards.length > 0 && (
          <RowGroup>
            {hazards.map((hazard, index) => (
              <ListRow key={index} title={hazard.hazard} onPress={() => onOpenHazard(index)}>
                <RiskChange score={hazard.score} residual={hazard.residual} />
              </ListRow>
            ))}
          </RowGroup>
        )}
        <Button
          variant="secondary"
          icon="plus"
          label={t('risk.editor.addHazard')}
          onPress={() => onOpenHazard(hazards.length)}
        />
      </View>
    </Field>
  );
}
