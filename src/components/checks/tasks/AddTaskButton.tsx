import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ModuleKey } from '../../../api/generatedApi';
import { useMembership } from '../../../hooks/useMembership';
import { Button } from '../../common/Button';

/** Renders nothing for staff. */
export function AddTaskButton(defaults: { parkId?: string; moduleKey?: ModuleKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useMembership().isManager) {
    return null;
  }
  return (
    <Button
      variant="text"
      icon="plus"
      label={t('tasks.edit.addTitle')}
      onPress={() => navigation.navigate('TaskEdit', defaults)}
    />
  );
}
