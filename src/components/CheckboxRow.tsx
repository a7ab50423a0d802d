import { CheckboxMark } from './CheckboxMark';
import { ListRow } from './ListRow';
import type { CheckableRowProps } from './ToggleRow';

export function CheckboxRow({
  checked,
  onChange,
  ...rowProps
}: CheckableRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={<CheckboxMark checked={checked} />}
    />
  );
}
