import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useParkMembers } from '../../hooks/useParkMembers';
import { useAppSelector } from '../../store/hooks';
import { selectParkWork } from '../../sync/parkWork/selectors';
import type { BoundFieldProps } from '../form/Field';
import { SelectField } from '../form/SelectField';
import { toAssigneeOptions } from './memberOptions';

interface AssigneeFieldProps<Values extends FieldValues> extends Omit<
  BoundFieldProps<Values>,
  'label'
> {
  parkId: string | undefined;
  label?: string;
}

/** The field's value is a member id, or null for nobody. */
export function AssigneeField<Values extends FieldValues>({
  parkId,
  label,
  ...props
}: AssigneeFieldProps<Values>) {
  const { t } = useTranslation();
  const loadedMembers = useParkMembers(parkId);
  const prefetchedMembers = useAppSelector(state => selectParkWork(state, parkId)?.members);
  const members = loadedMembers.length > 0 ? loadedMembers : (prefetchedMembers ?? []);
  return (
    <SelectField
      label={label ?? t('team.assignee.label')}
      options={toAssigneeOptions(members)}
      {...props}
    />
  );
}
