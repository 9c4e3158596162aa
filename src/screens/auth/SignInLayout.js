import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo } from '../../components/AppLogo';
import { StatusBarBackdrop } from '../../components/StatusBarBackdrop';
import { ScreenContainer, ThemedText } from '../../components/ui';
import { useIsWideLayout } from '../../hooks';
import { translate } from '../../i18n';
import { RADII, SPACING, useColors } from '../../theme';

/** Below this height the logo sits beside the name, so that the Sign In button stays in view. */
const STACKED_BRAND_MIN_HEIGHT = 780;

/** The brand above the form on a phone, and beside it on a tablet. */
export function SignInLayout({ children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isShort = useWindowDimensions().height < STACKED_BRAND_MIN_HEIGHT && !isWide;

  return (
    <>
      <ScreenContainer
        bounces={false}
        contentStyle={[
          styles.page,
          isWide && styles.widePage,
          { backgroundColor: colors.header, paddingTop: insets.top },
        ]}
      >
        <View style={[styles.brand, isShort && styles.shortBrand, isWide && styles.wideBrand]}>
          <View style={isShort ? styles.logoRow : styles.logoColumn}>
            <AppLogo size={isShort ? 48 : 64} />
            <ThemedText role="heading" variant="display" color="onHeader">
              {translate('common.appName')}
            </ThemedText>
          </View>
          <ThemedText color="onHeaderVariant" style={styles.tagline}>
            {translate('auth.signIn.tagline')}
          </ThemedText>
        </View>
        <View
          style={[
            styles.panel,
            isWide && styles.widePanel,
            { backgroundColor: colors.background, paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <View style={styles.form}>{children}</View>
        </View>
      </ScreenContainer>
      <StatusBarBackdrop />
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: 0, paddingHorizontal: 0, paddingBottom: 0 },
  widePage: { flexDirection: 'row' },
  brand: { flexGrow: 1, justifyContent: 'flex-end', padding: SPACING.xl, paddingBottom: 36 },
  wideBrand: { flexBasis: 0, justifyContent: 'center', paddingHorizontal: 56 },
  shortBrand: { paddingTop: SPACING.lg, paddingBottom: 20 },
  logoColumn: { gap: SPACING.lg },
  logoRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  tagline: { marginTop: SPACING.xs, fontSize: 17 },
  panel: {
    paddingHorizontal: 20,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  widePanel: {
    flexGrow: 1.2,
    flexBasis: 0,
    alignSelf: 'center',
    paddingTop: SPACING.xxl,
    paddingHorizontal: SPACING.xxl,
    margin: SPACING.xl,
    borderRadius: RADII.sheet,
  },
  form: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: 14 },
});
