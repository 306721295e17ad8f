import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

const ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionRowProps {
  option: Omit<Option<unknown>, 'value'>;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({ option, role, isSelected, onPress }: OptionRowProps) {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="active:bg-surface-muted"
    >
      <ListRow
        title={option.label}
        subtitle={option.description}
        leading={option.leading}
        trailing={
          <Icon
            name={ICONS[role][isSelected ? 'selected' : 'unselected']}
            size={24}
            color={isSelected ? 'primary' : 'border-input'}
          />
        }
      />
    </Pressable>
  );
}
