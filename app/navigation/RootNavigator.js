import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { STACK_OPTIONS } from './stackOptions';
import { STACK_SCREENS } from './stackScreens';
import { TabNavigator } from './TabNavigator';
import { useDeviceEvents } from '../hooks/useDeviceEvents';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { StartupScreen } from '../screens/auth/StartupScreen';
import { useNotificationTaps } from '../screens/reminders/useNotificationTaps';
import { selectIsLockedAtStartup } from '../store/appLock/slice';
import { selectApplication, selectIsAccountLoaded } from '../store/route/selectors';
import { selectSessionStatus } from '../store/session/slice';
import { restoreSession } from '../store/session/thunks';

const Stack = createNativeStackNavigator();

export function RootNavigator({ theme }) {
  const dispatch = useDispatch();
  const isLoading = useSelector((state) => selectSessionStatus(state) === 'loading');
  const isSignedOut = useSelector((state) => selectSessionStatus(state) === 'signed_out');
  const isAccountLoaded = useSelector(selectIsAccountLoaded);
  const isLockedAtStartup = useSelector(selectIsLockedAtStartup);

  useDeviceEvents();
  useEffect(() => {
    if (isLoading) dispatch(restoreSession());
  }, [dispatch, isLoading]);

  // On Android, a sheet that a screen opens on mounting would appear above the lock.
  if (isLockedAtStartup) return null;
  if (!isSignedOut && !isAccountLoaded) return <StartupScreen />;
  // The key discards the navigation state when a session starts or ends.
  return (
    <NavigationContainer key={isSignedOut ? 'signedOut' : 'signedIn'} theme={theme}>
      {isSignedOut ? <SignedOutStack /> : <SignedInStack />}
    </NavigationContainer>
  );
}

function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={{ title: 'Sign in', headerShown: false }}
      />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} options={{ title: 'Sign in' }} />
    </Stack.Navigator>
  );
}

function TabsScreen() {
  useNotificationTaps();
  return <TabNavigator />;
}

function SignedInStack() {
  const hasRoute = useSelector((state) => selectApplication(state) !== null);
  return (
    <Stack.Navigator
      initialRouteName={hasRoute ? 'Tabs' : 'Onboarding'}
      screenOptions={STACK_OPTIONS}
    >
      <Stack.Screen
        name="Tabs"
        component={TabsScreen}
        options={{ title: 'Stayward', headerShown: false }}
      />
      {STACK_SCREENS.map((screen) => (
        <Stack.Screen key={screen.name} {...screen} />
      ))}
    </Stack.Navigator>
  );
}
