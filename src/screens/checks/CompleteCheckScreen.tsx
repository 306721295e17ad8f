import { useState } from 'react';
import { CorrectedCheck } from '../../components/checks/form/CorrectedCheck';
import { OnDemandCheck } from '../../components/checks/form/OnDemandCheck';
import { TaskCheck } from '../../components/checks/form/TaskCheck';
import { useOutboxItem } from '../../hooks/useOutbox';
import type { ScreenProps } from '../../navigation/types';

export function CompleteCheckScreen({
  route: { params },
  navigation,
}: ScreenProps<'CompleteCheck'>) {
  const draftClientId = 'draftClientId' in params ? String(params.draftClientId) : undefined;
  // Read once, because a recovered draft also gains an item when it is signed off.
  const [refusedItem] = useState(useOutboxItem('checkRecord', draftClientId));
  if (refusedItem && refusedItem.clientId === draftClientId) {
    return <CorrectedCheck item={refusedItem} />;
  }
  // The keys start a new form if a notification changes the params of an open screen.
  return 'taskId' in params ? (
    <TaskCheck key={params.taskId} parkId={params.parkId} taskId={params.taskId} />
  ) : (
    <OnDemandCheck
      key={`${params.templateId}:${params.assetId}`}
      {...params}
      onAssetChosen={assetId => navigation.setParams({ assetId })}
    />
  );
}
