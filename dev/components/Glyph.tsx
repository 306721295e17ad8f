import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

export type GlyphName = MaterialDesignIconsIconName;

/** A decorative icon in the surrounding text colour. */
export function Glyph({ name, size = 20 }: { name: GlyphName; size?: number }) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color="currentColor" />;
}
