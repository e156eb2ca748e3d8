import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { COLOR_SCHEMES, type Colors, type ColorScheme } from '../constants/colors';
import { createRequiredContext } from './createRequiredContext';
import { useStoredValue } from './useStoredValue';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = useStoredValue('settings');
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? deviceScheme : appearance;
  const theme = useMemo(() => ({ scheme, colors: COLOR_SCHEMES[scheme] }), [scheme]);

  // Makes the keyboard, the share sheet and the navigation bar match. Only phones have this method.
  useEffect(() => {
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
