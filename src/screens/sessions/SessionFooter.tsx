import { CallButton } from '../../components/bloodPressure/CallButton';
import { UnwellButton } from '../../components/bloodPressure/UnwellButton';
import type { VeryHighAlert } from '../../domain/measurementSessionAdvice';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { VeryHighButton } from './VeryHighButton';

export function SessionFooter({ alert }: { alert: VeryHighAlert | undefined }) {
  const isNarrow = useIsNarrowLayout();
  if (!alert) {
    return <UnwellButton />;
  }
  return (
    <>
      <CallButton contact="emergency" />
      {/* At large text, `VeryHighNotice` holds this button. */}
      {!isNarrow && <VeryHighButton status={alert.status} />}
    </>
  );
}
