import { useSheet } from '../../hooks/useSheet';
import { Chip } from './Chip';
import type { Option } from './OptionRow';
import { SelectSheet } from './SelectSheet';

interface MenuChipProps<Value> {
  /** The chip's text while nothing is selected, and the sheet's title. */
  label: string;
  /** The option that clears the filter, such as "Any type". */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** A filter chip that opens a list of options. */
export function MenuChip<Value>({
  label,
  anyLabel,
  options,
  value,
  onChange,
}: MenuChipProps<Value>) {
  const sheet = useSheet();
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <Chip
        hasMenu
        label={selectedOption?.label ?? label}
        isSelected={selectedOption !== undefined}
        onPress={sheet.open}
      />
      <SelectSheet
        sheet={sheet}
        title={label}
        options={[{ value: undefined, label: anyLabel }, ...options]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
