import type { ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import type { Tone } from '../theme/colors';
import { size, spacing } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Draws `icon` on a tile of this tone. */
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  /** Non-interactive content, such as a badge. It replaces the chevron. */
  trailing?: ReactNode;
  /** Moves `trailing` below texts that leave it no room. */
  isTrailingWrappable?: boolean;
  /** Replaces the chevron; null removes it. */
  trailingIcon?: IconName | null;
  /** Replaces the chevron with a check mark. */
  isCompleted?: boolean;
  /** A button that stays outside the row's own touch and focus target. */
  control?: ReactNode;
  onPress?(): void;
  destructive?: boolean;
  disabled?: boolean;
  role?: Role;
  'aria-checked'?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  isTrailingWrappable = false,
  trailingIcon,
  isCompleted = false,
  control,
  onPress,
  destructive = false,
  disabled = false,
  role = 'button',
  ...ariaProps
}: ListRowProps) {
  const isNarrow = useIsNarrowLayout();
  const hasChevron =
    onPress && !trailing && !control && !destructive && role === 'button';
  const defaultIcon = hasChevron ? 'chevron-right' : null;
  const endIcon = trailingIcon === undefined ? defaultIcon : trailingIcon;

  // The icon is decoration; large text needs its width.
  const visibleIcon = isNarrow ? undefined : icon;

  // A selection mark is no wider than a chevron, so it never needs its own line.
  const isTrailingMark = role === 'checkbox' || role === 'radio';

  // Without a subtitle, `value` moves below a title that leaves it no room.
  const isValueWrappable = Boolean(value) && !subtitle;
  const isWrappable = isValueWrappable || isTrailingWrappable;
  const isSideBySide = !isNarrow && !isWrappable;

  const mainStyle = [
    styles.main,
    isNarrow && styles.narrowMain,
    isNarrow && endIcon && styles.fullWidthMain,
  ];

  const content = (
    <>
      {leading}
      {visibleIcon && tone && <IconTile icon={visibleIcon} tone={tone} />}
      {visibleIcon && !tone && (
        <Icon
          name={visibleIcon}
          size={22}
          color={destructive ? 'veryHigh' : 'textMuted'}
        />
      )}
      <View
        style={[
          styles.body,
          isNarrow ? styles.stackedBody : isWrappable && styles.wrappingBody,
          isTrailingWrappable && styles.trailingGap,
        ]}
      >
        <View style={isSideBySide ? styles.texts : styles.shrinkable}>
          <Typography
            variant={tone || subtitle ? 'label' : 'bodyMedium'}
            color={destructive ? 'veryHigh' : 'text'}
          >
            {title}
          </Typography>
          {subtitle ? (
            <Typography variant="caption" color="textMuted">
              {subtitle}
            </Typography>
          ) : null}
        </View>
        {value ? (
          <Typography
            variant={tone ? 'label' : 'caption'}
            color={tone ? 'text' : 'textMuted'}
            style={isSideBySide ? styles.value : styles.shrinkable}
          >
            {value}
          </Typography>
        ) : null}
        {trailing && !isTrailingMark ? (
          <View style={isNarrow && styles.stackedTrailing}>{trailing}</View>
        ) : null}
      </View>
      {isTrailingMark && trailing}
      {isCompleted ? (
        <Icon name="check-circle" color="accent" />
      ) : (
        endIcon && <Icon name={endIcon} size={22} color="textMuted" />
      )}
    </>
  );

  return (
    <View style={[styles.row, disabled && styles.disabled]}>
      {onPress ? (
        <Touchable
          role={role}
          {...ariaProps}
          disabled={disabled}
          onPress={() => onPress()}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible {...ariaProps} style={mainStyle}>
          {content}
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

// Keeps a wrapped `control` clear of the divider. `main` extends over it as the touch target.
const ROW_PADDING = 10;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingVertical: ROW_PADDING,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.buttonHeight,
    marginVertical: -ROW_PADDING,
    paddingVertical: spacing.md,
  },
  narrowMain: { flexBasis: '75%', gap: spacing.sm },
  // An end icon and a `control` together would leave large text too little width.
  fullWidthMain: { flexBasis: '100%' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  stackedBody: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: spacing.xs,
  },
  wrappingBody: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 0,
  },
  trailingGap: { rowGap: spacing.xs },
  shrinkable: { flexShrink: 1 },
  stackedTrailing: { alignSelf: 'flex-start' },
  texts: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
  control: { maxWidth: '100%' },
  disabled: { opacity: 0.5 },
});
