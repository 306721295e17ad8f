import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import { toParkOption } from '../parks/parkOptions';
import type { BoundFieldProps } from './Field';
import { SelectField } from './SelectField';

/** Hidden for a member with one park, so default the value to `useSelectedPark()?.id`. */
export function ParkField<Values extends FieldValues>(
  props: Omit<BoundFieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation();
  const { parks } = useMembership();
  if (parks.length === 1) {
    return null;
  }
  return <SelectField label={t('common.park')} options={parks.map(toParkOption)} {...props} />;
}
