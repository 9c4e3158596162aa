import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';

import { useAnnouncement } from '../../hooks';
import { SPACING, useColors } from '../../theme';
import { Card } from './Card';
import { ThemedText } from './ThemedText';

// Avoids a flash on a fast reply. iOS also cannot present a modal while it dismisses another.
const DISPLAY_DELAY_MS = 150;

function DelayedSpinner({ label }) {
  const colors = useColors();
  const [isDisplayed, setIsDisplayed] = useState(false);
  useAnnouncement(isDisplayed && label);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDisplayed(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Spinner visible={isDisplayed} spinnerKey="busy" overlayColor={colors.scrim}>
      <View style={styles.center}>
        <Card accessible role="progressbar" aria-label={label} style={styles.card}>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <ThemedText variant="bodyStrong" style={styles.label}>
            {label}
          </ThemedText>
        </Card>
      </View>
    </Spinner>
  );
}

export function BusyOverlay({ isVisible, label }) {
  return isVisible ? <DelayedSpinner label={label} /> : null;
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  label: { textAlign: 'center' },
  card: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xxl },
});
