import { useState } from 'react';
import { AppearanceControl } from './controls/AppearanceControl';
import { ClockControl } from './controls/ClockControl';
import { LifecycleControl } from './controls/LifecycleControl';
import { NetworkControl } from './controls/NetworkControl';
import { NotificationControl } from './controls/NotificationControl';
import { PermissionControl } from './controls/PermissionControl';
import { StepsControl } from './controls/StepsControl';
import type { PreviewControls } from './previewControls';
import { renderRoot } from './renderRoot';

/** The iframe keeps modals, toasts and window dimensions inside the phone. */
function PreviewFrame() {
  const [preview, setPreview] = useState<PreviewControls>();
  const [isDark, setIsDark] = useState(
    matchMedia('(prefers-color-scheme: dark)').matches,
  );
  // An iframe's color-scheme is the prefers-color-scheme of its document.
  const frameStyle = { colorScheme: isDark ? 'dark' : 'light' };

  return (
    <>
      <iframe
        title="Phone"
        src={`/dev/phone.html${location.search}`}
        style={frameStyle}
        onLoad={event => setPreview(event.currentTarget.contentWindow?.preview)}
      />
      <aside>
        <h1>Ebbwell preview</h1>
        {preview ? (
          <>
            <ClockControl preview={preview} />
            <NotificationControl preview={preview} />
            <PermissionControl preview={preview} />
            <StepsControl preview={preview} />
            <NetworkControl preview={preview} />
            <LifecycleControl preview={preview} />
            <AppearanceControl isDark={isDark} onChange={setIsDark} />
          </>
        ) : (
          <p>Building the app. Metro’s terminal shows progress and errors.</p>
        )}
      </aside>
    </>
  );
}

renderRoot(<PreviewFrame />);
