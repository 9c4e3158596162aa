import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { CountBadge, Icon, PressableArea, ThemedText, useListPaneWidth } from '../components/ui';
import { useToastClearance } from '../hooks';
import { translate } from '../i18n';
import { joinAccessibleName } from '../i18n/format';
import { selectQueueCounts } from '../store/queue/selectors';
import { RADII, SIZES, SPACING, useColors } from '../theme';
import { ROUTES } from './routeNames';

const BAR_MARGIN = 14;

const TABS = {
  [ROUTES.LOADS]: { icon: 'cube', labelKey: 'common.tabs.loads' },
  [ROUTES.NEW_TICKET]: { icon: 'camera', labelKey: 'common.tabs.newTicket' },
  [ROUTES.HISTORY]: { icon: 'receipt', labelKey: 'common.tabs.history' },
  [ROUTES.SETTINGS]: { icon: 'settings', labelKey: 'common.tabs.settings' },
};

function TabButton({ routeName, isSelected, unsentCount = 0, needsAction = false, onPress }) {
  const colors = useColors();
  const { icon, labelKey } = TABS[routeName];
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  const accessibleName = joinAccessibleName(
    translate(labelKey),
    unsentCount > 0 && translate('common.tabs.unsentTickets', { count: unsentCount }),
    needsAction && translate('common.tabs.needsAction'),
  );

  return (
    <PressableArea
      role="tab"
      aria-label={accessibleName}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={translate(labelKey)}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          { backgroundColor: isSelected ? colors.primaryContainer : colors.transparent },
        ]}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        <CountBadge count={unsentCount} isError={needsAction} style={styles.badge} />
      </View>
      <ThemedText
        variant="label"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {translate(labelKey)}
      </ThemedText>
    </PressableArea>
  );
}

function HistoryTabButton(props) {
  const { totalCount, needsActionCount } = useSelector(selectQueueCounts);
  return <TabButton unsentCount={totalCount} needsAction={needsActionCount > 0} {...props} />;
}

/** Floats over the screen, or over the list pane of a tablet. */
export function MainTabBar({ state, navigation, insets }) {
  const colors = useColors();
  const listPaneWidth = useListPaneWidth();
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);
  const handleToastClearanceLayout = useToastClearance();

  function handleLayout(event) {
    setTabBarHeight(event.nativeEvent.layout.height);
    handleToastClearanceLayout(event);
  }

  function handleTabPress(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  const barStyle = {
    width: listPaneWidth - 2 * BAR_MARGIN,
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  };
  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.anchor,
        { width: listPaneWidth, paddingBottom: Math.max(insets.bottom, SPACING.lg) },
      ]}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.background }]} />
      <View role="tablist" style={[styles.bar, barStyle]}>
        {state.routes.map((route, routeIndex) => {
          const Tab = route.name === ROUTES.HISTORY ? HistoryTabButton : TabButton;
          return (
            <Tab
              key={route.key}
              routeName={route.name}
              isSelected={routeIndex === state.index}
              onPress={() => handleTabPress(route)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', bottom: 0, pointerEvents: 'box-none' },
  // Hides the list where it would show again below the bar.
  backdrop: { position: 'absolute', top: '40%', right: 0, bottom: 0, left: 0 },
  bar: {
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: 24,
  },
  // Widths grow from each label's own, so a long label fits a 320-point screen.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 9,
  },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
  badge: { position: 'absolute', top: -4, left: 32 },
});
