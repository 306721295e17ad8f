import { OnDemandCheck } from '../../components/checks/form/OnDemandCheck';
import { TaskCheck } from '../../components/checks/form/TaskCheck';
import type { ScreenProps } from '../../navigation/types';

export function CompleteCheckScreen({
  route: { params },
  navigation,
}: ScreenProps<'CompleteCheck'>) {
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
