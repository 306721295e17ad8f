import type { SheetController } from '../../hooks/useSheet';
import { OptionList } from './OptionList';
import type { Option } from './OptionRow';
import { Sheet } from './Sheet';

interface SelectSheetProps<Value> {
  sheet: SheetController;
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
}

export function SelectSheet<Value>({
  sheet,
  title,
  options,
  value,
  onSelect,
}: SelectSheetProps<Value>) {
  function selectValue(selectedValue: Value) {
    sheet.close();
    onSelect(selectedValue);
  }

  return (
    <Sheet sheet={sheet} title={title} isScrollable={false}>
      <OptionList role="radio" options={options} selectedValues={[value]} onPress={selectValue} />
    </Sheet>
  );
}
