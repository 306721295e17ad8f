export type TrainingRoutes = {
  Training: { parkId?: string; memberId?: string } | undefined;
  TrainingRecordDetail: { trainingRecordId: string };
};

export const trainingScreens = <></>;
