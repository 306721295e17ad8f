import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../../hooks/useMembership';
import { EmptyState } from '../../common/EmptyState';

interface NoChecksStateProps {
  managerAction?: ComponentProps<typeof EmptyState>['action'];
}

/** The empty task list of a park or module that has no check templates. */
export function NoChecksState({ managerAction }: NoChecksStateProps) {
  const { t } = useTranslation();
  const { isManager } = useMembership();
  return (
    <EmptyState
      illustration="checks"
      title={t('tasks.empty.title')}
      message={t(isManager ? 'tasks.empty.managerMessage' : 'tasks.empty.staffMessage')}
      action={isManager ? managerAction : undefined}
    />
  );
}
