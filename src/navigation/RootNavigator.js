import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Dimensions, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { LoadDetailScreen } from '../screens/loads/detail/LoadDetailScreen';
import { NotificationsScreen } from '../screens/messages/NotificationsScreen';
import { TicketCaptureScreen } from '../screens/tickets/capture/TicketCaptureScreen';
import { TicketDetailScreen } from '../screens/tickets/detail/TicketDetailScreen';
import { selectIsSignedIn } from '../store/auth/selectors';
import { useColors } from '../theme';
import { MainTabs } from './MainTabs';
import { ROUTES } from './routeNames';

const TABLET_MIN_WIDTH = 600;

const Stack = createNativeStackNavigator();

/** The app config cannot lock Android phones to portrait without locking tablets too. */
function getScreenOptions() {
  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= TABLET_MIN_WIDTH;
  return { headerShown: false, orientation: isTablet ? 'default' : 'portrait_up' };
}

function useNavigationTheme() {
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = useColors();
  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [background, baseTheme],
  );
}

export function RootNavigator() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const theme = useNavigationTheme();

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={getScreenOptions}>
        {isSignedIn ? (
          <Stack.Group>
            <Stack.Screen name={ROUTES.MAIN_TABS} component={MainTabs} />
            <Stack.Screen name={ROUTES.LOAD_DETAIL} component={LoadDetailScreen} />
            <Stack.Screen name={ROUTES.TICKET_DETAIL} component={TicketDetailScreen} />
            <Stack.Screen name={ROUTES.TICKET_CAPTURE} component={TicketCaptureScreen} />
            <Stack.Screen name={ROUTES.NOTIFICATIONS} component={NotificationsScreen} />
            <Stack.Screen name={ROUTES.CHANGE_PASSWORD} component={ChangePasswordScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name={ROUTES.SIGN_IN} component={SignInScreen} />
            <Stack.Screen name={ROUTES.PASSWORD_RESET} component={PasswordResetScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
