import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAuthState } from '@/contexts/SessionContext';
import { CreditsScreen } from '@/screens/CreditsScreen';
import { FormatsScreen } from '@/screens/FormatsScreen';
import { ModelDetailScreen } from '@/screens/ModelDetailScreen';
import { ReadOnlyViewerScreen } from '@/screens/ReadOnlyViewerScreen';
import { SignInCodeScreen } from '@/screens/SignInCodeScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { ViewerScreen } from '@/screens/ViewerScreen';
import { useTheme } from '@/theme';
import { MainNavigator } from './MainNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The edge swipe would take over an orbit or a joystick drag that starts near the side of the screen. */
const VIEWER_OPTIONS = { gestureEnabled: false, animation: 'fade' } as const;

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [scheme, colors],
  );
}

export function RootNavigator() {
  const { session } = useAuthState();
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
        {session ? (
          <>
            <Stack.Screen name="Main" component={MainNavigator} />
            <Stack.Screen name="ModelDetail" component={ModelDetailScreen} />
            <Stack.Screen name="Viewer" component={ViewerScreen} options={VIEWER_OPTIONS} />
            <Stack.Screen name="Credits" component={CreditsScreen} />
            <Stack.Screen name="Formats" component={FormatsScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
            <Stack.Screen name="ReadOnlyViewer" component={ReadOnlyViewerScreen} options={VIEWER_OPTIONS} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
