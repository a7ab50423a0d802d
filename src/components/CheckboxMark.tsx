import { Icon } from './Icon';

interface CheckboxMarkProps {
  checked: boolean;
  isInvalid?: boolean;
}

export function CheckboxMark({
  checked,
  isInvalid = false,
}: CheckboxMarkProps) {
  return checked ? (
    <Icon name="checkbox-marked" size={28} color="accent" />
  ) : (
    <Icon
      name="checkbox-blank-outline"
      size={28}
      color={isInvalid ? 'veryHigh' : 'inputBorder'}
    />
  );
}
