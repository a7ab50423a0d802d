import { StyleSheet, View } from 'react-native';
import { TONE_COLOR_NAMES, type Tone } from '../theme/colors';
import { radius, size as sizes } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = sizes.iconTile,
  isRound = false,
}: IconTileProps) {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: isRound ? radius.pill : radius.iconTile,
          backgroundColor: tones[tone].tint,
        },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.55)}
        color={TONE_COLOR_NAMES[tone].color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
