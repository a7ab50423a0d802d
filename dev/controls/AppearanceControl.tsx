import { Checkbox } from './Checkbox';

interface AppearanceControlProps {
  isDark: boolean;
  onChange(isDark: boolean): void;
}

export function AppearanceControl({
  isDark,
  onChange,
}: AppearanceControlProps) {
  return (
    <fieldset>
      <legend>Appearance</legend>
      <Checkbox label="Dark mode" isChecked={isDark} onChange={onChange} />
    </fieldset>
  );
}
