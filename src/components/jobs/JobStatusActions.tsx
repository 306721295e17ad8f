import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MaintenanceJob } from '../../api/generatedApi';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../common/Button';
import { ConnectionNotice } from '../common/ConnectionNotice';
import { useJobActions } from './useJobActions';

export function JobStatusActions({ job }: { job: MaintenanceJob }) {
  const { t } = useTranslation();
  const { changeStatus } = useJobActions(job);
  const start = useAsyncAction(() => changeStatus('in_progress'));
  const finish = useAsyncAction(() => changeStatus('done'));
  const reopen = useAsyncAction(() => changeStatus('open'));
  const buttonProps = { className: 'grow', isDisabled: !useIsOnline() };

  return (
    <>
      <ConnectionNotice message={t('jobs.detail.offline')} />
      <View className="flex-row flex-wrap gap-2">
        {job.status === 'open' && (
          <Button
            variant="secondary"
            icon="play"
            label={t('jobs.detail.start')}
            isBusy={start.isBusy}
            onPress={start.run}
            {...buttonProps}
          />
        )}
        {job.status === 'done' ? (
          <Button
            variant="secondary"
            icon="restore"
            label={t('jobs.detail.reopen')}
            isBusy={reopen.isBusy}
            onPress={reopen.run}
            {...buttonProps}
          />
        ) : (
          <Button
            icon="check"
            label={t('jobs.detail.finish')}
            isBusy={finish.isBusy}
            onPress={finish.run}
            {...buttonProps}
          />
        )}
      </View>
    </>
  );
}
