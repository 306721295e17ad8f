import clsx from 'clsx';
import { Text, type TextProps } from 'react-native';
import { TEXT_CLASSES, type TextColor } from '../../theme/tones';

export const MAX_FONT_SCALE = 2;

const VARIANT_CLASSES = {
  title: 'font-bold text-title',
  figure: 'font-bold text-figure',
  heading: 'font-bold text-heading',
  row: 'font-semibold text-row',
  input: 'font-regular text-row',
  body: 'font-regular text-body',
  bodyStrong: 'font-semibold text-body',
  label: 'font-semibold text-label',
  caption: 'font-regular text-caption',
  captionStrong: 'font-semibold text-caption',
  badge: 'font-semibold text-badge',
};

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  className,
  ...props
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(VARIANT_CLASSES[variant], TEXT_CLASSES[color], className)}
      {...props}
    />
  );
}
