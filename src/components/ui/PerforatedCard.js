import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { SPACING, useColors } from '../../theme';
import { Card, getCardBorderColor } from './Card';

const NOTCH_RADIUS = 10;

/** A ticket-shaped card: `children` above the perforation, and the optional `footer` below it. */
export function PerforatedCard({ footer, children, ...cardProps }) {
  const colors = useColors();
  const notchColors = {
    backgroundColor: colors.background,
    borderColor: getCardBorderColor(colors, cardProps.isHighlighted),
  };
  return (
    <Card {...cardProps}>
      <View style={styles.body}>{children}</View>
      {footer && (
        <>
          <View aria-hidden style={styles.perforation}>
            <View style={[styles.notch, notchColors]} />
            {/* iOS draws no dashed border on a single side of a View. */}
            <View style={styles.line}>
              <Svg width="100%" height={2}>
                <Line
                  x1={0}
                  y1={1}
                  x2="100%"
                  y2={1}
                  stroke={colors.outlineVariant}
                  strokeWidth={2}
                  strokeDasharray="6 4"
                />
              </Svg>
            </View>
            <View style={[styles.notch, styles.rightNotch, notchColors]} />
          </View>
          <View style={styles.footer}>{footer}</View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md },
  footer: { gap: SPACING.sm },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    // The extra point covers the card's border behind each notch.
    marginHorizontal: -(SPACING.lg + 1),
    marginVertical: SPACING.xs,
  },
  line: { flex: 1 },
  notch: {
    width: NOTCH_RADIUS + 1,
    height: NOTCH_RADIUS * 2,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderTopRightRadius: NOTCH_RADIUS,
    borderBottomRightRadius: NOTCH_RADIUS,
  },
  rightNotch: { transform: [{ scaleX: -1 }] },
});
