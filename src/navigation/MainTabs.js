import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { LoadsScreen } from '../screens/loads/list/LoadsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { HistoryScreen } from '../screens/tickets/history/HistoryScreen';
import { MainTabBar } from './MainTabBar';
import { ROUTES } from './routeNames';
import { useNotificationTapNavigation } from './useNotificationTapNavigation';

const Tabs = createBottomTabNavigator();

/** The New Ticket tab is never focused: it opens Ticket Capture over the current tab. */
function createNewTicketListeners({ navigation }) {
  return {
    tabPress(event) {
      event.preventDefault();
      navigation.navigate(ROUTES.TICKET_CAPTURE, {});
    },
  };
}

export function MainTabs() {
  useNotificationTapNavigation();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <MainTabBar {...tabBarProps} />}
    >
      <Tabs.Screen name={ROUTES.LOADS} component={LoadsScreen} />
      <Tabs.Screen name={ROUTES.NEW_TICKET} listeners={createNewTicketListeners}>
        {() => <View />}
      </Tabs.Screen>
      <Tabs.Screen name={ROUTES.HISTORY} component={HistoryScreen} />
      <Tabs.Screen name={ROUTES.SETTINGS} component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
