import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';

import { ToastHost } from './components/ToastHost';
import { ServicesContext } from './hooks/useServices';
import { refreshDeviceLocale } from './i18n/deviceLocale';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashBoundary } from './screens/launch/CrashBoundary';
import { StorageUnreadableScreen } from './screens/launch/StorageUnreadableScreen';
import { selectLaunchStatus } from './store/launch/selectors';
import { FONT_ASSETS } from './theme/fontAssets';

SplashScreen.preventAutoHideAsync();

/** Returns the device's language tag, and updates the cached locale when it changes. */
function useLanguageTag() {
  useLocales();
  return refreshDeviceLocale().languageTag;
}

function AppContent() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const launchStatus = useSelector(selectLaunchStatus);
  const languageTag = useLanguageTag();
  // After a font error, text falls back to the system font.
  const isReady = (areFontsLoaded || fontError !== null) && launchStatus !== 'restoring';

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  if (launchStatus === 'storageUnreadable') {
    return <StorageUnreadableScreen />;
  }
  return (
    <ToastHost>
      <RootNavigator key={languageTag} />
    </ToastHost>
  );
}

export function App({ store, adapters, api }) {
  const services = useMemo(() => ({ adapters, api }), [adapters, api]);
  return (
    <CrashBoundary>
      <GestureHandlerRootView role="main" style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Provider store={store}>
            <ServicesContext value={services}>
              <StatusBar style="auto" />
              <AppContent />
            </ServicesContext>
          </Provider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </CrashBoundary>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
