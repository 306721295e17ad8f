import { type ComponentType, memo } from 'react';
import Svg, { Rect } from 'react-native-svg';
import type { ModuleKey } from '../../api/generatedApi';
import { getModuleTint } from '../../utils/modules';
import { MODULE_DRAWINGS } from './modules/moduleDrawings';
import { Placement } from './parts/Placement';

interface ModuleIllustrationProps {
  moduleKey: ModuleKey;
  size: number;
  /** Replaces the module's own drawing. */
  drawing?: ComponentType;
}

/** The drawing for `moduleKey`, centred on its group's tint in a rounded square of `size` points. */
export const ModuleIllustration = memo(function ModuleTile({
  moduleKey,
  size,
  drawing,
}: ModuleIllustrationProps) {
  const Drawing = drawing ?? MODULE_DRAWINGS[moduleKey];
  return (
    <Svg width={size} height={size} viewBox="0 0 60 60" aria-hidden>
      <Rect width={60} height={60} rx={16} fill={getModuleTint(moduleKey)} />
      <Placement x={6} y={6}>
        <Drawing />
      </Placement>
    </Svg>
  );
});
