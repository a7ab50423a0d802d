import type { StepsPermission } from '../../src/services/stepsSource';
import type { PreviewControls } from '../previewControls';
import { usePolledValue } from '../usePolledValue';
import { Checkbox } from './Checkbox';

const STEP_INCREMENTS = [500, 3000];

export function StepsControl({ preview }: { preview: PreviewControls }) {
  const { permission, permissionAnswer, openSettingsCount } = usePolledValue(
    preview.getStepsState,
  );
  const stepCount = usePolledValue(preview.getStepsToday);

  return (
    <fieldset>
      <legend>Health store</legend>
      <label>
        Step permission
        <select
          value={permission}
          onChange={event =>
            preview.setStepsPermission(event.target.value as StepsPermission)
          }
        >
          <option value="unknown">Not asked yet</option>
          <option value="granted">Granted</option>
          <option value="denied">Denied</option>
          <option value="unavailable">Unavailable</option>
        </select>
      </label>
      <Checkbox
        label="Deny steps when the app asks"
        isChecked={permissionAnswer === 'denied'}
        onChange={shouldDeny =>
          preview.setStepsPermissionAnswer(shouldDeny ? 'denied' : 'granted')
        }
      />
      <output>{stepCount} steps today</output>
      {STEP_INCREMENTS.map(increment => (
        <button
          key={increment}
          onClick={() => preview.setSteps(stepCount + increment)}
        >
          +{increment} steps
        </button>
      ))}
      {openSettingsCount > 0 && (
        <output>Settings opened by the app: {openSettingsCount} ×</output>
      )}
    </fieldset>
  );
}
