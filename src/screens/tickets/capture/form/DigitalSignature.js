import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, FieldError, Icon, PressableArea, ThemedText } from '../../../../components/ui';
import { translate } from '../../../../i18n';
import { RADII, SIZES, SPACING, useColors } from '../../../../theme';
import { getErrorText } from './fieldText';
import { FormTextInput } from './FormTextInput';

/** The whole row is the switch: a native Switch alone is below the minimum touch target. */
function DigitalSwitch({ isOn, onPress }) {
  const colors = useColors();
  const trackStyle = isOn
    ? { alignItems: 'flex-end', backgroundColor: colors.primary }
    : { alignItems: 'flex-start', backgroundColor: colors.outline };

  return (
    <PressableArea role="switch" aria-checked={isOn} onPress={onPress} style={styles.row}>
      <View style={styles.fill}>
        <ThemedText variant="button">{translate('capture.digital.label')}</ThemedText>
        <ThemedText variant="caption" color="onSurfaceVariant">
          {translate('capture.digital.description')}
        </ThemedText>
      </View>
      <View style={[styles.track, trackStyle]}>
        <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
      </View>
    </PressableArea>
  );
}

export const DigitalSignature = memo(function DigitalSignature({
  digital,
  isConfirmed,
  signatureName,
  confirmationErrorName,
  signatureErrorName,
  fieldFocus,
  onChangeValue,
}) {
  return (
    <>
      <DigitalSwitch isOn={digital} onPress={() => onChangeValue('digital', !digital)} />
      {digital && (
        <Card style={styles.card}>
          <PressableArea
            ref={fieldFocus.registerField('isConfirmed')}
            role="checkbox"
            aria-checked={isConfirmed}
            onPress={() => onChangeValue('isConfirmed', !isConfirmed)}
            style={styles.row}
          >
            <Icon
              name={isConfirmed ? 'checkbox' : 'square-outline'}
              size={32}
              color={confirmationErrorName ? 'error' : 'primary'}
            />
            <ThemedText style={styles.fill}>{translate('capture.digital.confirmation')}</ThemedText>
          </PressableArea>
          <FieldError message={getErrorText('isConfirmed', confirmationErrorName)} />
          <FormTextInput
            isLast
            field="signatureName"
            value={signatureName}
            errorName={signatureErrorName}
            fieldFocus={fieldFocus}
            onChangeValue={onChangeValue}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Card>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  track: { width: 52, padding: 3, borderRadius: RADII.full },
  thumb: { width: 26, height: 26, borderRadius: RADII.full },
  card: { gap: SPACING.md },
});
