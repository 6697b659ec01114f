import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { TamaguiProvider } from 'tamagui';

import { ToastHost } from './components/Toasts';
import { AdaptersContext } from './hooks/useAdapters';
import { RootNavigator } from './navigation/RootNavigator';
import { BadgeCelebration } from './screens/badges/BadgeCelebration';
import { AppLock } from './screens/lock/AppLock';
import { createStore } from './store/createStore';
import { NAVIGATION_THEMES } from './theme/navigationTheme';
import { tamaguiConfig } from './theme/tamaguiConfig';
import { FONT_FILES } from './theme/typography';

/**
 * Returns the root component. Android mounts it again whenever it recreates the activity, and a
 * store for each mount would leave two of them syncing and writing to one cache.
 *
 * @param {import('./adapters').Adapters} adapters
 */
export function createApp(adapters) {
  const store = createStore(adapters);
  return function Root() {
    return <App adapters={adapters} store={store} />;
  };
}

function App({ adapters, store }) {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AdaptersContext value={adapters}>
      <StoreProvider store={store}>
        <SafeAreaProvider>
          <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
            <StatusBar style="auto" />
            <AppLock>
              <RootNavigator theme={NAVIGATION_THEMES[themeName]} />
              <BadgeCelebration />
              <ToastHost />
            </AppLock>
          </TamaguiProvider>
        </SafeAreaProvider>
      </StoreProvider>
    </AdaptersContext>
  );
}
