import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo } from '../../components/AppLogo';
import { StatusBarBackdrop } from '../../components/StatusBarBackdrop';
import { ScreenContainer, ThemedText } from '../../components/ui';
import { useIsWideLayout } from '../../hooks';
import { translate } from '../../i18n';
import { RADII, SPACING, useColors } from '../../theme';

/** The brand above the form on a phone, and beside it on a tablet. */
export function SignInLayout({ children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();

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
        <View style={[styles.brand, isWide && styles.wideBrand]}>
          <AppLogo size={isWide ? 88 : 64} />
          <ThemedText role="heading" variant="display" color="onHeader" style={styles.appName}>
            {translate('common.appName')}
          </ThemedText>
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
  appName: { marginTop: SPACING.lg },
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
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    borderTopRightRadius: 0,
    borderBottomLeftRadius: RADII.sheet,
  },
  form: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: 14 },
});
