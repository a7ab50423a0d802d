import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../theme/metrics';
import { Divider } from './Divider';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  navigationIcon?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onNavigate?(): void;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasDivider?: boolean;
}

// The header is pinned, so its text must leave room for the content.
const MAX_FONT_SCALE = 1.4;

export function ScreenHeader({
  title,
  subtitle,
  navigationIcon = 'back',
  onNavigate,
  leading,
  trailing,
  hasDivider = false,
}: ScreenHeaderProps) {
  const { t } = useTranslation('common');
  const navigation = useContext(NavigationContext);
  return (
    <View>
      <View style={styles.row}>
        {navigationIcon !== 'none' && (
          <IconButton
            icon={navigationIcon === 'back' ? 'arrow-left' : 'close'}
            label={t(navigationIcon)}
            onPress={onNavigate ?? (() => navigation?.goBack())}
          />
        )}
        {leading}
        <View style={styles.titles}>
          <Typography
            role="heading"
            variant={subtitle ? 'label' : 'heading'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Typography>
          {subtitle ? (
            <Typography
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {subtitle}
            </Typography>
          ) : null}
        </View>
        {trailing ? <View>{trailing}</View> : null}
      </View>
      {hasDivider && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: size.screenPadding,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
});
