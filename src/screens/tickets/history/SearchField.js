import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LabeledInput } from '../../../components/ui';
import { translate } from '../../../i18n';
import { SPACING } from '../../../theme';

const DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 30;

/** Holds the typed text itself and debounces `onSearch`, so a keystroke renders only the field. */
export function SearchField({ onSearch }) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timeoutId = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text, onSearch]);

  return (
    <LabeledInput
      isLabelHidden
      label={translate('tickets.history.searchLabel')}
      placeholder={translate('tickets.history.searchLabel')}
      value={text}
      onChangeText={setText}
      maxLength={MAX_SEARCH_LENGTH}
      autoFocus
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
