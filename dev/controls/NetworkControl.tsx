import type { PreviewControls } from '../previewControls';
import { usePolledValue } from '../usePolledValue';
import { Checkbox } from './Checkbox';

export function NetworkControl({ preview }: { preview: PreviewControls }) {
  const isOnline = usePolledValue(preview.isOnline);
  return (
    <fieldset>
      <legend>Network</legend>
      <Checkbox
        label="Offline"
        isChecked={!isOnline}
        onChange={isOffline => preview.setOnline(!isOffline)}
      />
    </fieldset>
  );
}
