import { Circle, Path } from 'react-native-svg';
import {
  IllustrationCanvas,
  type IllustrationProps,
} from './IllustrationCanvas';

export function OfflineIllustration({ height }: IllustrationProps) {
  return (
    <IllustrationCanvas viewBoxWidth={240} viewBoxHeight={190} height={height}>
      <Circle cx={120} cy={95} r={86} fill="#63D2C9" opacity={0.2} />
      <Circle cx={204} cy={34} r={10} fill="#F0B232" opacity={0.5} />
      <Path
        d="M78 132a28 28 0 0 1-3-56 42 42 0 0 1 81-8 32 32 0 0 1 4 64Z"
        fill="#fff"
        stroke="#CBD5DE"
        strokeWidth={1.5}
      />
      <Path
        d="M92 88a36 36 0 0 1 50 0M103 100a20 20 0 0 1 28 0"
        stroke="#0B7470"
        strokeWidth={6}
      />
      <Circle cx={117} cy={113} r={5} fill="#0B7470" />
      <Circle cx={170} cy={136} r={25} fill="#2F4B5E" />
      <Path d="M161 127l18 18M179 127l-18 18" stroke="#fff" strokeWidth={5} />
    </IllustrationCanvas>
  );
}
