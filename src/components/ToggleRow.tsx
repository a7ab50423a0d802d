import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

export interface CheckableRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'
> {
  checked: boolean;
  onChange(checked: boolean): void;
}

export function ToggleRow({
  checked,
  onChange,
  ...rowProps
}: CheckableRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <View
          style={[
            styles.track,
            checked && styles.checkedTrack,
            { backgroundColor: checked ? colors.accent : colors.inputBorder },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radius.pill },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: radius.pill },
});
