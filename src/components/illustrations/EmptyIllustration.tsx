import Svg from 'react-native-svg';
import { Placement } from './parts/Placement';
import { AllDoneScene } from './scenes/AllDoneScene';
import { AssetsScene } from './scenes/AssetsScene';
import { ChecksScene } from './scenes/ChecksScene';
import { ClosedSeasonScene } from './scenes/ClosedSeasonScene';
import { DocumentsScene } from './scenes/DocumentsScene';
import { ErrorScene } from './scenes/ErrorScene';
import { IncidentsScene } from './scenes/IncidentsScene';
import { JobsScene } from './scenes/JobsScene';
import { NoResultsScene } from './scenes/NoResultsScene';
import { NotFoundScene } from './scenes/NotFoundScene';
import { NotificationsScene } from './scenes/NotificationsScene';
import { OfflineScene } from './scenes/OfflineScene';
import { ParksScene } from './scenes/ParksScene';
import { RecordsScene } from './scenes/RecordsScene';
import { ReportsScene } from './scenes/ReportsScene';
import { RiskScene } from './scenes/RiskScene';
import { SyncedScene } from './scenes/SyncedScene';
import { TeamScene } from './scenes/TeamScene';
import { TrainingScene } from './scenes/TrainingScene';

const SCENES = {
  parks: ParksScene,
  checks: ChecksScene,
  allDone: AllDoneScene,
  records: RecordsScene,
  incidents: IncidentsScene,
  jobs: JobsScene,
  documents: DocumentsScene,
  risk: RiskScene,
  training: TrainingScene,
  team: TeamScene,
  notifications: NotificationsScene,
  assets: AssetsScene,
  reports: ReportsScene,
  closedSeason: ClosedSeasonScene,
  noResults: NoResultsScene,
  offline: OfflineScene,
  error: ErrorScene,
  notFound: NotFoundScene,
  synced: SyncedScene,
};

export type EmptyIllustrationName = keyof typeof SCENES;

interface EmptyIllustrationProps {
  name: EmptyIllustrationName;
  scale?: number;
}

/** The 160 × 120 scene for the empty state `name`. */
export function EmptyIllustration({ name, scale = 1 }: EmptyIllustrationProps) {
  const Scene = SCENES[name];
  return (
    <Svg width={160 * scale} height={120 * scale} viewBox="0 0 160 120" aria-hidden>
      <Placement x={0} y={0}>
        <Scene />
      </Placement>
    </Svg>
  );
}
