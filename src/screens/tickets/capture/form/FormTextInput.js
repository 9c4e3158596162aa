import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, LabeledInput } from '../../../../components/ui';
import { translate } from '../../../../i18n';
import { SPACING } from '../../../../theme';
import { getErrorText, getFieldLabel } from './fieldText';

function filterSuggestions(recentTexts, typedText) {
  const comparedText = typedText.trim().toLowerCase();
  return recentTexts.filter(
    (text) => text !== typedText && text.toLowerCase().includes(comparedText),
  );
}

/** The return key moves to the next input, unless `isLast`. Other props go to the input. */
export const FormTextInput = memo(function FormTextInput({
  field,
  value,
  errorName,
  recentTexts = [],
  isLast = false,
  fieldFocus,
  onChangeValue,
  ...inputProps
}) {
  const label = getFieldLabel(field);
  const suggestions = filterSuggestions(recentTexts, value);

  return (
    <View style={styles.field}>
      <LabeledInput
        ref={fieldFocus.registerField(field)}
        label={label}
        value={value}
        error={getErrorText(field, errorName)}
        autoComplete="off"
        onChangeText={(text) => onChangeValue(field, text)}
        {...(!isLast && fieldFocus.getNextKeyProps(field))}
        {...inputProps}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionRow}
        >
          {suggestions.map((text) => (
            <Button
              key={text}
              isCompact
              variant="tonal"
              icon="time-outline"
              label={text}
              aria-label={translate('capture.fields.useSuggestion', { label, text })}
              onPress={() => onChangeValue(field, text)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  suggestions: { marginHorizontal: -SPACING.lg },
  suggestionRow: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
