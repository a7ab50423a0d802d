import { ActionButton } from '../../components/ActionButton';

/** Holds the primary button's position while a countdown advances the flow by itself. */
export function CountdownButton({ label }: { label: string }) {
  return <ActionButton disabled label={label} onPress={() => undefined} />;
}
