import { TrainingForm } from '../../components/training/TrainingForm';
import type { ScreenProps } from '../../navigation/types';

export function TrainingRecordAddScreen({ route, navigation }: ScreenProps<'TrainingRecordAdd'>) {
  return <TrainingForm prefill={route.params} onSaved={navigation.goBack} />;
}
