import { useTranslation } from 'react-i18next';
import {
  type Me,
  useUpdateMeMutation,
  useUpdateOrganisationMutation,
} from '../../api/generatedApi';
import { formatWrappableEmail } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { NameRow } from './NameRow';

export function DetailsSection({ me: { email, member, organisation } }: { me: Me }) {
  const { t } = useTranslation();
  const [updateMe] = useUpdateMeMutation();
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const organisationIcon = <IconTile icon="domain" tone="success" />;
  const isAdmin = member?.role === 'admin';

  return (
    <>
      <SectionHeading title={t('settings.sections.details')} />
      <RowGroup>
        {member && (
          <NameRow
            label={t('auth.organisation.displayName')}
            name={member.displayName}
            hint={t('settings.nameHint')}
            requiredMessage={t('auth.organisation.displayNameRequired')}
            leading={<Avatar name={member.displayName} size={44} />}
            onSave={displayName => updateMe({ body: { displayName } }).unwrap()}
          />
        )}
        <ListRow
          title={t('settings.email')}
          subtitle={formatWrappableEmail(email)}
          leading={<IconTile icon="email-outline" tone="primary" />}
        />
        {organisation && isAdmin && (
          <NameRow
            label={t('auth.organisation.name')}
            name={organisation.name}
            requiredMessage={t('auth.organisation.nameRequired')}
            leading={organisationIcon}
            onSave={name => updateOrganisation({ id: organisation.id, body: { name } }).unwrap()}
          />
        )}
        {organisation && !isAdmin && (
          <ListRow
            title={t('settings.organisation')}
            subtitle={organisation.name}
            leading={organisationIcon}
          />
        )}
      </RowGroup>
    </>
  );
}
