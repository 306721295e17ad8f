import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';
import { PhotoGallery } from '../photos/PhotoGallery';
import { JobStatusBadge } from './JobStatusBadge';
import type { LocalJob } from './localJob';

/** What needs fixing. `children` appear at the bottom. */
export function JobCard({ job, children }: PropsWithChildren<{ job: LocalJob }>) {
  const { t } = useTranslation();
  const isUrgent = job.priority === 'urgent';
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <ModuleIllustration moduleKey={job.moduleKey} size={52} />
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {job.title}
          </AppText>
          <AppText variant="caption" color="foreground-muted">
            {t(`moduleNames.${job.moduleKey}`)}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <JobStatusBadge job={job} />
        <Badge
          label={t(`jobs.priorityLabels.${job.priority}`)}
          tone={isUrgent ? 'danger' : 'neutral'}
          icon={isUrgent ? 'alert-circle' : undefined}
        />
      </View>
      {job.description !== '' && (
        <AppText variant="input" selectable>
          {job.description}
        </AppText>
      )}
      <PhotoGallery photoIds={job.photoIds} />
      {children}
    </Card>
  );
}
