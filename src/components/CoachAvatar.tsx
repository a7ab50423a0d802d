import { Logo } from '../assets/illustrations/Logo';
import { size as sizes } from '../theme/metrics';

export function CoachAvatar({ size = sizes.iconTile }: { size?: number }) {
  return <Logo size={size} />;
}
