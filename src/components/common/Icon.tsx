import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { type ColorToken, useColors } from '../../theme/colors';

export type IconName = MaterialDesignIconsIconName;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'foreground-muted' }: IconProps) {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
