import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMembership } from '../../../hooks/useMembership';
import { useOutboxItems } from '../../../hooks/useOutbox';
import { useAppSelector } from '../../../store/hooks';
import { selectLocalParkWork } from '../../../sync/parkWork/localTasks';
import type { OutboxItem } from '../../../sync/types';
import { countTasks, findNextTask, getRoundKey } from '../../../utils/tasks';
import { Button } from '../../common/Button';
import { RowGroup } from '../../common/RowGroup';
import { Screen } from '../../common/Screen';
import { ScreenFooter } from '../../common/ScreenFooter';
import { ScrollContent } from '../../common/ScrollContent';
import { SectionHeading } from '../../common/SectionHeading';
import { AlertPermissionNotice } from '../../notifications/AlertPermissionNotice';
import { toLocalRecord } from '../records/localRecords';
import { RecordJobs } from '../records/RecordJobs';
import { RefusedItemNotice } from '../RefusedItemNotice';
import { TaskProgress } from '../tasks/TaskProgress';
import { TaskRow } from '../tasks/TaskRow';
import type { Check } from './check';
import { CheckHeader } from './CheckHeader';
import { SignOffSummary } from './SignOffSummary';

interface CheckConfirmationProps {
  check: Check;
  item: OutboxItem<'checkRecord'>;
  now: Date;
}

export function CheckConfirmation({ check, item, now }: CheckConfirmationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useMembership();
  const { parkId, task } = check;
  const tasks = useAppSelector(state => selectLocalParkWork(state, parkId))?.tasks ?? [];
  const nextTask = task && findNextTask(tasks, task, member.id, now);
  const round = tasks.filter(other => nextTask && getRoundKey(other) === getRoundKey(nextTask));
  const record = toLocalRecord(item, member);
  const jobItems = useOutboxItems('job', undefined);
  // A corrected record may have raised its job before it was refused.
  const [hadJob] = useState(jobItems.some(job => job.body.sourceRecordClientId === item.clientId));

  function openNextTask() {
    navigation.dispatch(StackActions.replace('CompleteCheck', { parkId, taskId: nextTask?.id }));
  }

  return (
    <Screen header={<CheckHeader check={check} now={now} />}>
      <ScrollContent>
        <SignOffSummary record={record} now={now} />
        <RefusedItemNotice item={item} />
        {record.failedCount > 0 && <RecordJobs record={record} shouldOfferJob={!hadJob} />}
        {nextTask && (
          <>
            <SectionHeading title={t('checks.confirmation.upNext')} />
            <RowGroup>
              <TaskRow task={nextTask} now={now} showsDueTime onPress={openNextTask} />
              {round.length > 1 && (
                <View className="px-4 pb-3 pt-4">
                  <TaskProgress counts={countTasks(round)} />
                </View>
              )}
            </RowGroup>
          </>
        )}
        <AlertPermissionNotice showsRefusal={false} />
      </ScrollContent>
      <ScreenFooter>
        {nextTask && (
          <Button
            icon="arrow-right"
            label={t('checks.confirmation.nextCheck')}
            onPress={openNextTask}
          />
        )}
        <Button
          variant={nextTask ? 'text' : 'primary'}
          label={t('common.actions.done')}
          onPress={navigation.goBack}
        />
      </ScreenFooter>
    </Screen>
  );
}
