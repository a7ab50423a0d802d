import { Circle, Path, Rect } from 'react-native-svg';
import {
  IllustrationCanvas,
  type IllustrationProps,
} from './IllustrationCanvas';

export function ErrorIllustration({ height }: IllustrationProps) {
  return (
    <IllustrationCanvas viewBoxWidth={240} viewBoxHeight={190} height={height}>
      <Circle cx={120} cy={95} r={86} fill="#63D2C9" opacity={0.2} />
      <Circle cx={204} cy={34} r={10} fill="#F0B232" opacity={0.5} />
      <Rect
        x={56}
        y={44}
        width={128}
        height={98}
        rx={18}
        fill="#fff"
        stroke="#CBD5DE"
        strokeWidth={1.5}
      />
      <Rect x={70} y={58} width={100} height={54} rx={10} fill="#DDF2F0" />
      <Path d="M79 87h14l7-16 9 29 6-13h6" stroke="#0B7470" strokeWidth={4} />
      <Path
        d="M131 87h32"
        stroke="#0B7470"
        strokeWidth={4}
        strokeDasharray="1 9"
      />
      <Path d="M75 127h44" stroke="#E2E8F0" strokeWidth={7} />
      <Circle cx={174} cy={140} r={25} fill="#2F4B5E" />
      <Path
        d="M185 143a11.5 11.5 0 1 1-2-10M185 126v9h-9"
        stroke="#fff"
        strokeWidth={4}
      />
    </IllustrationCanvas>
  );
}
