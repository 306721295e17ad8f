import clsx from 'clsx';
import { Pressable, useWindowDimensions } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { type Tone, TONES } from '../../theme/tones';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

/** Above this scale a row holds two choices instead of three. */
const LARGE_FONT_SCALE = 1.3;

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** The colour while selected. Defaults to "primary". */
  tone?: Tone;
}

interface ChoiceButtonProps {
  choice: Choice<unknown>;
  isSelected: boolean;
  /** Puts the icon above the label. */
  isTile: boolean;
  /** With large text, sizes the button by its label instead of giving it half of the row. */
  isContentSized?: boolean;
  onPress(): void;
}

export function ChoiceButton({
  choice,
  isSelected,
  isTile,
  isContentSized = false,
  onPress,
}: ChoiceButtonProps) {
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  const { background, border, color } = TONES[isSelected ? (choice.tone ?? 'primary') : 'neutral'];
  const largeTextWidthClass = isContentSized ? 'min-w-[31%] max-w-full' : 'basis-[45%]';
  const widthClass = isCompact && !isTile && !isContentSized ? 'basis-[45%]' : 'basis-[28%]';
  return (
    <Pressable
      role="radio"
      aria-label={choice.label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'grow items-center rounded-control border-2 px-1.5 active:opacity-70',
        fontScale > LARGE_FONT_SCALE ? largeTextWidthClass : widthClass,
        isTile ? 'min-h-[68px] gap-0.5 py-2.5' : 'min-h-touch flex-row justify-center gap-1.5 py-1',
        background,
        isSelected ? border : 'border-transparent',
      )}
    >
      {choice.icon && <Icon name={choice.icon} size={isTile ? 24 : 20} color={color} />}
      <AppText
        variant={isTile ? 'captionStrong' : 'bodyStrong'}
        color={color}
        maxFontSizeMultiplier={1.6}
        className="shrink text-center"
      >
        {choice.label}
      </AppText>
    </Pressable>
  );
}
