import { ActionButton } from '../../components/ActionButton';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

/**
 * Holds the primary button's position while a countdown advances the flow by itself.
 * It repeats the ring's time, so a compact layout omits it.
 */
export function CountdownButton({ label }: { label: string }) {
  const isCompact = useIsCompactLayout();
  return isCompact ? null : (
    <ActionButton disabled label={label} onPress={() => undefined} />
  );
}
