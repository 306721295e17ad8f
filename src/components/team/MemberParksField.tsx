import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Role } from '../../api/generatedApi';
import { useMembership } from '../../hooks/useMembership';
import type { BoundFieldProps } from '../form/Field';
import { MultiSelectField } from '../form/MultiSelectField';
import { toParkOption } from '../parks/parkOptions';

interface MemberParksFieldProps<Values extends FieldValues> extends Omit<
  BoundFieldProps<Values>,
  'label'
> {
  memberRole: Role;
}

export function MemberParksField<Values extends FieldValues>({
  memberRole,
  ...props
}: MemberParksFieldProps<Values>) {
  const { t } = useTranslation();
  const { parks } = useMembership();
  return (
    <MultiSelectField
      label={t('team.fields.parks')}
      placeholder={t('team.fields.parksPlaceholder')}
      hint={t(memberRole === 'admin' ? 'team.fields.adminParksHint' : 'team.fields.parksHint')}
      isOptional={memberRole === 'admin'}
      options={parks.map(toParkOption)}
      {...props}
    />
  );
}
