import type { PreviewControls } from '../previewControls';
import { usePolledValue } from '../usePolledValue';
import { Checkbox } from './Checkbox';

export function LifecycleControl({ preview }: { preview: PreviewControls }) {
  const isForeground = usePolledValue(preview.isForeground);
  return (
    <fieldset>
      <legend>App</legend>
      <Checkbox
        label="In the background"
        isChecked={!isForeground}
        onChange={isBackground => preview.setForeground(!isBackground)}
      />
      <button onClick={preview.restartApp}>Restart</button>
    </fieldset>
  );
}
