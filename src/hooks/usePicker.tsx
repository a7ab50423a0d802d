import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../services/ServicesContext';
import type { DateTimePickerProps } from '../services/types';

type PickerRequest = Omit<DateTimePickerProps, 'onCancel'>;

/** The caller renders `picker`, which is null until `openPicker` is called. */
export function usePicker() {
  const { DateTimePicker } = useServices();
  const [request, setRequest] = useState<PickerRequest | null>(null);

  const openPicker = useCallback((nextRequest: PickerRequest) => {
    Keyboard.dismiss();
    setRequest(nextRequest);
  }, []);

  const picker = request && (
    <DateTimePicker
      {...request}
      onConfirm={value => {
        setRequest(null);
        request.onConfirm(value);
      }}
      onCancel={() => setRequest(null)}
    />
  );

  return { picker, openPicker };
}
