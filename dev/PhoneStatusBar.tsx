import { createPortal } from 'react-dom';
import { toLocalDateTime } from '../src/domain/localTime';
import type { PreviewControls } from './previewControls';
import { usePolledValue } from './usePolledValue';

export function PhoneStatusBar({ preview }: { preview: PreviewControls }) {
  const time = usePolledValue(
    () => toLocalDateTime(preview.getNow(), preview.getTimeZone()).time,
  );
  const isOnline = usePolledValue(preview.isOnline);
  return createPortal(
    <div
      aria-hidden
      className="status-bar"
      data-time={time}
      data-online={isOnline}
    />,
    document.body,
  );
}
