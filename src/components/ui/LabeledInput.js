import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { translate } from '../../i18n';
import { FONT_FAMILIES, RADII, SIZES, SPACING, useColors } from '../../theme';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

/** Every prop that is not named here, `ref` included, goes to the TextInput. */
export function LabeledInput({
  label,
  isLabelHidden = false,
  error,
  isInvalid = Boolean(error),
  hint,
  suffix,
  isMono = false,
  isPassword = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const validBorderColor = isFocused ? colors.focus : colors.outline;
  const frameColors = {
    backgroundColor: colors.surface,
    borderColor: isInvalid ? colors.error : validBorderColor,
  };

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <ThemedText variant="captionStrong">{label}</ThemedText>}
      <View style={[styles.frame, (isFocused || isInvalid) && styles.emphasizedFrame, frameColors]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint || undefined}
          placeholderTextColor={colors.onSurfaceVariant}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            isMono && styles.monoInput,
            Boolean(suffix) && styles.suffixedInput,
            inputProps.multiline && styles.multilineInput,
            { color: colors.onSurface },
          ]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <ThemedText variant="caption" color="onSurfaceVariant" style={styles.suffix}>
            {suffix}
          </ThemedText>
        )}
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={translate(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError message={error} />
      {!error && Boolean(hint) && (
        <ThemedText variant="caption" color="onSurfaceVariant">
          {hint}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  // The extra border width replaces the padding, so the text does not move.
  emphasizedFrame: { padding: 0, borderWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 4,
    paddingHorizontal: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 18,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  monoInput: { fontFamily: FONT_FAMILIES.mono, fontSize: 20 },
  suffixedInput: { paddingRight: SPACING.xs },
  multilineInput: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  suffix: { paddingRight: SPACING.md },
});
