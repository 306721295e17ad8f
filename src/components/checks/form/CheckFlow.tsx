import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useOutboxItem } from '../../../hooks/useOutbox';
import { isTaskAvailable, isTaskOpen } from '../../../utils/tasks';
import type { Check } from './check';
import { CheckConfirmation } from './CheckConfirmation';
import { CheckForm } from './CheckForm';
import { TaskStatusView } from './TaskStatusView';

/** Moves from a task's status to its form to the confirmation. An open form is never withdrawn. */
export function CheckFlow({ check, now }: { check: Check; now: Date }) {
  const { params = {} } = useRoute();
  const [isStarted, setIsStarted] = useState('draftClientId' in params);
  const [restartCount, setRestartCount] = useState(0);
  const [signedClientId, setSignedClientId] = useState<string>();
  const signedItem = useOutboxItem('checkRecord', signedClientId);
  const { task } = check;

  if (signedItem) {
    return <CheckConfirmation check={check} item={signedItem} now={now} />;
  }
  if (task && !isStarted) {
    if (isTaskOpen(task) && isTaskAvailable(task, now) && task.outboxItem?.kind !== 'checkRecord') {
      setIsStarted(true);
    }
    return (
      <TaskStatusView check={check} task={task} now={now} onStart={() => setIsStarted(true)} />
    );
  }
  return (
    <CheckForm
      key={restartCount}
      check={check}
      now={now}
      onRestart={() => setRestartCount(restartCount + 1)}
      onSignedOff={setSignedClientId}
    />
  );
}
