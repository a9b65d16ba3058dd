import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackgroundSync } from '@/hooks/useBackgroundSync';
import { usePackageImport } from '@/hooks/usePackageImport';
import { AccountScreen } from '@/screens/AccountScreen';
import { LibraryScreen } from '@/screens/LibraryScreen';
import { fonts, useTheme } from '@/theme';
import type { MainTabParamList, ScreenProps } from './types';

const Tab = createBottomTabNavigator<MainTabParamList>();

const TAB_BAR_HEIGHT = 54;
const TABS_MAX_WIDTH = 440;
const ICON_PROPS = { size: 24, strokeWidth: 1.75 };

export function MainNavigator({ navigation }: ScreenProps<'Main'>) {
  const { colors } = useTheme();
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();

  useBackgroundSync();
  usePackageImport(modelId => {
    navigation.navigate('Main', { screen: 'Library' }, { pop: true });
    navigation.navigate('ModelDetail', { modelId });
  });

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: { fontFamily: fonts.medium, fontWeight: 'normal', fontSize: 12 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingHorizontal: Math.max(0, (width - TABS_MAX_WIDTH) / 2),
        },
      }}
    >
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={{ tabBarIcon: ({ color }) => <LibraryBig color={color} {...ICON_PROPS} /> }}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={{ tabBarIcon: ({ color }) => <CircleUserRound color={color} {...ICON_PROPS} /> }}
      />
    </Tab.Navigator>
  );
}
