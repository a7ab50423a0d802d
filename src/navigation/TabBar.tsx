import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { size, spacing } from '../theme/metrics';
import { fontFamily } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import type { TabParamList } from './routeParams';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, { active: IconName; inactive: IconName }> = {
  Coach: { active: 'message-text', inactive: 'message-text-outline' },
  Diaries: { active: 'notebook', inactive: 'notebook-outline' },
  Plan: { active: 'flag', inactive: 'flag-outline' },
  Learn: { active: 'school', inactive: 'school-outline' },
  Profile: { active: 'account', inactive: 'account-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const label = t(`tabs.${name}`);
        const isFocused = index === state.index;
        const color = isFocused ? 'primary' : 'textMuted';

        function handlePress() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isFocused}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={handlePress}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                {
                  backgroundColor: isFocused
                    ? colors.surfaceMuted
                    : colors.surface,
                },
              ]}
            >
              <Icon
                name={TAB_ICONS[name][isFocused ? 'active' : 'inactive']}
                color={color}
              />
            </View>
            <Typography
              variant="badge"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={[styles.label, !isFocused && styles.inactiveLabel]}
            >
              {label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: size.minTouchTarget,
    paddingTop: spacing.sm,
  },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
  },
  label: { fontSize: 12 },
  inactiveLabel: { fontFamily: fontFamily.medium },
});
