import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { UNDO_TIMEOUT_MS } from '../domain/limits';
import { useAnnouncement } from '../hooks';
import { ToastClearanceContext } from '../hooks/useToastClearance';
import { translate } from '../i18n';
import { translateErrorCode } from '../i18n/errorText';
import { undoChange } from '../store/changes/commands';
import { dismissToast, selectToast } from '../store/toast/slice';
import { RADII, SIZES, SPACING, useColors } from '../theme';
import { Icon, playErrorHaptic, PressableArea, ThemedText } from './ui';

const SLIDE_DURATION_MS = 160;

const TOAST_APPEARANCES = {
  success: { icon: 'checkmark-circle', container: 'inverseSurface', content: 'onInverseSurface' },
  info: { icon: 'information-circle', container: 'inverseSurface', content: 'onInverseSurface' },
  error: { icon: 'alert-circle', container: 'error', content: 'onError' },
};

function ToastMessage({ toast }) {
  const { id, textKey, params, errorCode, tone, undoChangeId } = toast;
  const dispatch = useDispatch();
  const colors = useColors();
  const { icon, container, content } = TOAST_APPEARANCES[tone];
  const text = textKey ? translate(textKey, params) : translateErrorCode(errorCode);
  const offset = useSharedValue(SPACING.lg);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useAnnouncement(text);

  useEffect(() => {
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
    if (tone === 'error') {
      playErrorHaptic();
    }
    const timeoutId = setTimeout(() => dispatch(dismissToast(id)), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, id, offset, tone]);

  function handleUndo() {
    dispatch(dismissToast(id));
    dispatch(undoChange({ changeId: undoChangeId }));
  }

  const toastColors = {
    backgroundColor: colors[container],
    boxShadow: `0 6px 20px ${colors.shadow}`,
  };
  return (
    <Animated.View style={[styles.toast, toastColors, slideStyle]}>
      <View accessible role="alert" style={styles.message}>
        <Icon isInline name={icon} size={22} color={content} />
        <ThemedText variant="bodyStrong" color={content} style={styles.text}>
          {text}
        </ThemedText>
      </View>
      {Boolean(undoChangeId) && (
        <PressableArea onPress={handleUndo} style={styles.undoButton}>
          <ThemedText variant="button" color="inversePrimary">
            {translate('common.undo')}
          </ThemedText>
        </PressableArea>
      )}
    </Animated.View>
  );
}

/** Shows the store's toast over `children`, above the keyboard and any focused bottom bar. */
export function ToastHost({ children }) {
  const toast = useSelector(selectToast);
  const insets = useSafeAreaInsets();
  const [barHeights, setBarHeights] = useState({});
  const clearance = Math.max(insets.bottom, ...Object.values(barHeights));

  return (
    <ToastClearanceContext value={setBarHeights}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
        {toast && (
          <View style={[styles.anchor, { marginBottom: clearance + SPACING.sm }]}>
            <ToastMessage key={toast.id} toast={toast} />
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastClearanceContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  anchor: { width: '100%', maxWidth: 480 },
  toast: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: RADII.button,
  },
  // Undo moves below a message that needs the width.
  message: {
    flexGrow: 1,
    flexBasis: '58%',
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  undoButton: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
