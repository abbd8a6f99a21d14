import type {Settings} from '@voltagora/domain';
import {createContext, useContext, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS, type ThemeColors} from '../theme';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

const LIGHT_THEME: Theme = {isDark: false, colors: LIGHT_COLORS};
const DARK_THEME: Theme = {isDark: true, colors: DARK_COLORS};

const ThemeContext = createContext(LIGHT_THEME);

interface ThemeProviderProps {
  preference: Settings['theme'];
  children: ReactNode;
}

export function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
