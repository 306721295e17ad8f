import type { TrainingPrefill } from '../../components/training/TrainingForm';
import { TraineesScreen } from '../../screens/training/TraineesScreen';
import { TrainingRecordAddScreen } from '../../screens/training/TrainingRecordAddScreen';
import { TrainingRecordDetailScreen } from '../../screens/training/TrainingRecordDetailScreen';
import { TrainingRecordEditScreen } from '../../screens/training/TrainingRecordEditScreen';
import { Stack } from '../stack';

export type TrainingRoutes = {
  Training: { parkId?: string; memberId?: string; memberName?: string } | undefined;
  Trainees: { parkId?: string };
  TrainingRecordDetail: { trainingRecordId: string };
  TrainingRecordAdd: TrainingPrefill;
  TrainingRecordEdit: { trainingRecordId: string };
};

export const trainingScreens = (
  <>
    <Stack.Screen name="Trainees" component={TraineesScreen} />
    <Stack.Screen name="TrainingRecordDetail" component={TrainingRecordDetailScreen} />
    <Stack.Screen name="TrainingRecordAdd" component={TrainingRecordAddScreen} />
    <Stack.Screen name="TrainingRecordEdit" component={TrainingRecordEditScreen} />
  </>
);
