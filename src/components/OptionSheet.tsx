import type { Tone } from '../theme/colors';
import { BottomSheet } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  destructive?: boolean;
}

interface OptionSheetProps<Value> {
  visible: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  /** With a `value` the options are radio buttons; without one they are actions. */
  value?: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

export function OptionSheet<Value extends string | number | null>({
  visible,
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      <RowGroup>
        {options.map(
          ({ value: optionValue, label, description, ...appearance }) => {
            const isSelected = optionValue === value;
            return (
              <ListRow
                key={String(optionValue)}
                title={label}
                subtitle={description}
                {...appearance}
                {...(value !== undefined && {
                  role: 'radio',
                  'aria-checked': isSelected,
                  trailing: (
                    <Icon
                      name={isSelected ? 'check-circle' : 'circle-outline'}
                      color={isSelected ? 'accent' : 'inputBorder'}
                    />
                  ),
                })}
                onPress={() => {
                  onClose();
                  onSelect(optionValue);
                }}
              />
            );
          },
        )}
      </RowGroup>
    </BottomSheet>
  );
}
