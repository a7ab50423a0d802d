import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { size, spacing } from '../theme/metrics';
import { DEFAULT_MAX_FONT_SCALE, typography } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { FormField, type FieldProps } from './FormField';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';

export interface TextFieldProps extends FieldProps, TextInputProps {
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation('common');
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormField label={label} error={error} hint={hint}>
      <InputFrame isFocused={isFocused} isInvalid={Boolean(error)}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </InputFrame>
    </FormField>
  );
}

const styles = StyleSheet.create({
  // No line height: iOS misaligns single-line inputs that have one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.minTouchTarget,
    padding: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, maxHeight: 200, textAlignVertical: 'top' },
  trailing: { paddingRight: spacing.md },
});
