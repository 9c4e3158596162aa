import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { ThemedText } from '../../components/ui';
import { translate } from '../../i18n';
import { joinAccessibleName } from '../../i18n/format';
import { RADII, SPACING, useColors } from '../../theme';

const MARKER_SIZE = 14;

export function getSiteDescription(labelKey, site) {
  return joinAccessibleName(translate(labelKey), site.name, site.address);
}

function SiteText({ labelKey, site }) {
  return (
    <View accessible role="group" aria-label={getSiteDescription(labelKey, site)}>
      <ThemedText variant="bodyStrong">{site.name}</ThemedText>
      {Boolean(site.address) && (
        <ThemedText variant="caption" color="onSurfaceVariant">
          {site.address}
        </ThemedText>
      )}
    </View>
  );
}

/** The pickup above the delivery, joined by a dotted line. `children` sit between them. */
export function LoadSites({ load, children }) {
  const colors = useColors();
  return (
    <View>
      <View style={styles.row}>
        <View aria-hidden style={styles.markerColumn}>
          <View style={[styles.pickupMarker, { borderColor: colors.focus }]} />
          <View style={styles.connector}>
            <Svg width={2} height="100%" style={StyleSheet.absoluteFill}>
              <Line
                x1={1}
                y1={0}
                x2={1}
                y2="100%"
                stroke={colors.outline}
                strokeWidth={2}
                strokeDasharray="2 2"
              />
            </Svg>
          </View>
        </View>
        <View style={[styles.texts, styles.pickupTexts]}>
          <SiteText labelKey="loads.pickup" site={load.pickup} />
          {children}
        </View>
      </View>
      <View style={styles.row}>
        <View aria-hidden style={styles.markerColumn}>
          <View style={[styles.deliveryMarker, { backgroundColor: colors.onSurface }]} />
        </View>
        <View style={styles.texts}>
          <SiteText labelKey="loads.delivery" site={load.delivery} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  markerColumn: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
  pickupMarker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 4,
    borderRadius: RADII.full,
  },
  deliveryMarker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: 4 },
  connector: { flex: 1, width: 2 },
  texts: { flex: 1 },
  pickupTexts: { gap: SPACING.sm, paddingBottom: 10 },
});
