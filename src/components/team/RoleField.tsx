import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../common/IconTile';
import { OptionRow } from '../common/OptionRow';
import { RowGroup } from '../common/RowGroup';
import { type BoundFieldProps, Field } from '../form/Field';
import { ROLE_ICONS, ROLES } from './roles';

export function RoleField<Values extends FieldValues>(
  props: Omit<BoundFieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation();
  const { field } = useController(props);
  return (
    <Field label={t('team.fields.role')}>
      <View role="radiogroup" aria-label={t('team.fields.role')}>
        <RowGroup>
          {ROLES.map(role => (
            <OptionRow
              key={role}
              role="radio"
              option={{
                label: t(`common.roles.${role}`),
                description: t(`team.roleDescriptions.${role}`),
                leading: <IconTile icon={ROLE_ICONS[role]} tone="primary" />,
              }}
              isSelected={field.value === role}
              onPress={() => field.onChange(role)}
            />
          ))}
        </RowGroup>
      </View>
    </Field>
  );
}
