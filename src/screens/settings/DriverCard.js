import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, MonoSpan, ThemedText } from '../../components/ui';
import { useIsLargeText } from '../../hooks';
import { translate } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { selectCompany, selectDriver } from '../../store/auth/selectors';
import { RADII, SIZES, useColors } from '../../theme';

function abbreviateName(displayName) {
  const [firstWord, ...otherWords] = displayName.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(([firstCharacter = '']) => firstCharacter.toUpperCase())
    .join('');
}

export function DriverCard() {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const driver = useSelector(selectDriver);
  const company = useSelector(selectCompany);
  // The screen can render once more between the sign-out and its own removal.
  if (!driver) {
    return null;
  }
  const { displayName, truckNumber } = driver;

  return (
    <Card accessible style={styles.card}>
      {!isLargeText && (
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primary }]}>
          <ThemedText variant="title" color="onPrimary" allowFontScaling={false}>
            {abbreviateName(displayName)}
          </ThemedText>
        </View>
      )}
      <View style={styles.texts}>
        <ThemedText variant="subtitle">{displayName}</ThemedText>
        <ThemedText variant="caption" color="onSurfaceVariant">
          {joinDetails(company.name, truckNumber && `${translate('common.truck')} `)}
          <MonoSpan>{truckNumber}</MonoSpan>
        </ThemedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  avatar: {
    width: SIZES.control,
    height: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  texts: { flex: 1 },
});
