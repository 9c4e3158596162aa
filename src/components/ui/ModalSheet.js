import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate } from '../../i18n';
import { RADII, SIZES, SPACING, useColors } from '../../theme';
import { Button } from './Button';
import { ThemedText } from './ThemedText';

// The library's own background and handle carry English accessibility labels.
function SheetBackground({ style }) {
  const colors = useColors();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle() {
  const colors = useColors();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

/**
 * A bottom sheet that ends in a Cancel button. The enclosing Modal confines the screen reader
 * to the sheet and turns Android's back button into `onClose`.
 */
export function ModalSheet({
  isOpen,
  title,
  cancelLabel = translate('common.cancel'),
  onClose,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  if (!isOpen) {
    return null;
  }
  // A long sheet leaves enough of the scrim to press.
  const topInset = insets.top + 2 * SIZES.touchTarget;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          maxDynamicContentSize={height - topInset}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          style={{ marginHorizontal: Math.max(0, (width - SIZES.contentMaxWidth) / 2) }}
          onClose={onClose}
        >
          <BottomSheetScrollView onAccessibilityEscape={onClose}>
            <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
              <ThemedText role="heading" variant="title">
                {title}
              </ThemedText>
              {children}
              <Button variant="tonal" label={cancelLabel} onPress={onClose} />
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: {
    width: 44,
    height: 5,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: RADII.full,
    opacity: 0.5,
  },
  content: { gap: 10, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
