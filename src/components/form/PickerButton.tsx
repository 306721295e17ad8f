import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useScaledLineCount } from '../../hooks/useScaledLineCount';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { InputFrame } from './InputFrame';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  hasError?: boolean;
  onPress(): void;
  /** Adds a button that clears the value. */
  onClear?(): void;
}

/** Looks like an input and opens a picker. Screen readers hear "label: value". */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  hasError,
  onPress,
  onClear,
}: PickerButtonProps) {
  const { t } = useTranslation();
  const maxLineCount = useScaledLineCount(2);
  const text = valueText || placeholder || t('common.actions.choose');
  const isClearable = onClear !== undefined && Boolean(valueText);
  return (
    <InputFrame hasError={hasError}>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={() => onPress()}
        className="min-h-control flex-1 flex-row items-center gap-2 py-2 pl-4 pr-3 active:opacity-60"
      >
        <AppText
          variant="input"
          color={valueText ? 'foreground' : 'foreground-muted'}
          numberOfLines={maxLineCount}
          className="flex-1"
        >
          {text}
        </AppText>
        {!isClearable && <Icon name={icon} />}
      </Pressable>
      {isClearable && (
        <IconButton
          icon="close-circle"
          color="foreground-muted"
          label={t('common.actions.clear', { label })}
          onPress={onClear}
        />
      )}
    </InputFrame>
  );
}
