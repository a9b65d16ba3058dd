import { useEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { usePreferencesStore } from '@/store/preferencesStore';
import { ColorSchemeContext } from '@/theme';
import { usePlatform } from './PlatformContext';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const platform = usePlatform();
  const preference = usePreferencesStore(state => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => {
    platform.setSystemTheme(preference);
  }, [platform, preference]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ColorSchemeContext>
  );
}
