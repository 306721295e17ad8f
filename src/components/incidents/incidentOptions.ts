import type { IncidentSeverity, IncidentStatus, IncidentType } from '../../api/generatedApi';
import { t } from '../../i18n';
import type { Tone } from '../../theme/tones';
import type { IconName } from '../common/Icon';

export const TYPE_ICONS: Record<IncidentType, IconName> = {
  injury: 'bandage',
  near_miss: 'alert-outline',
  fire: 'fire',
  property_damage: 'home-alert-outline',
  environmental: 'leaf',
};

export const SEVERITY_TONES: Record<IncidentSeverity, Tone> = {
  low: 'primary',
  medium: 'warning',
  high: 'danger',
};

export const STATUS_STYLES: Record<IncidentStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'record-circle-outline', tone: 'warning' },
  investigating: { icon: 'magnify', tone: 'primary' },
  closed: { icon: 'check', tone: 'success' },
};

export const TYPE_OPTIONS = (
  ['injury', 'near_miss', 'fire', 'property_damage', 'environmental'] as const
).map(type => ({ value: type, label: t(`incidents.types.${type}`), icon: TYPE_ICONS[type] }));

export const SEVERITY_OPTIONS = (['low', 'medium', 'high'] as const).map(severity => ({
  value: severity,
  label: t(`incidents.severities.${severity}`),
  tone: SEVERITY_TONES[severity],
}));
