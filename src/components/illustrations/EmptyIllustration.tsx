import Svg, { Rect } from 'react-native-svg';
import { MODULE_DRAWINGS } from './modules/moduleDrawings';
import { PALETTE } from './palette';
import { Placement } from './parts/Placement';

const SCENES = {
  parks: MODULE_DRAWINGS.playground,
  checks: MODULE_DRAWINGS.risk,
  allDone: MODULE_DRAWINGS.pool_hottub,
  records: MODULE_DRAWINGS.permits,
  incidents: MODULE_DRAWINGS.incidents,
  jobs: MODULE_DRAWINGS.maintenance,
  documents: MODULE_DRAWINGS.permits,
  risk: MODULE_DRAWINGS.risk,
  training: MODULE_DRAWINGS.training,
  team: MODULE_DRAWINGS.contractors,
  notifications: MODULE_DRAWINGS.emergency_plans,
  support: MODULE_DRAWINGS.water_safety,
  assets: MODULE_DRAWINGS.gas,
  reports: MODULE_DRAWINGS.dse,
  comments: MODULE_DRAWINGS.lone_working,
  closedSeason: MODULE_DRAWINGS.security,
  noResults: MODULE_DRAWINGS.weather,
  offline: MODULE_DRAWINGS.lone_working,
  error: MODULE_DRAWINGS.incidents,
  notFound: MODULE_DRAWINGS.weather,
  synced: MODULE_DRAWINGS.permits,
};

export type EmptyIllustrationName = keyof typeof SCENES;

/** The 160 × 120 drawing for the empty state `name`. */
export function EmptyIllustration({ name }: { name: EmptyIllustrationName }) {
  const Scene = SCENES[name];
  return (
    <Svg width={160} height={120} viewBox="0 0 160 120" aria-hidden>
      <Rect width={160} height={120} rx={56} fill={PALETTE.skyPale} />
      <Placement x={44} y={24} scale={1.5}>
        <Scene />
      </Placement>
    </Svg>
  );
}
