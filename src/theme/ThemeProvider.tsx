import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useColorScheme } from 'react-native';
import type { Settings } from '../domain/settings';
import { darkColors, lightColors, type ThemeColors } from './colors';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: ThemeColors;
}

const THEMES: Record<Theme['colorScheme'], Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

export const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  preference: Settings['theme'];
  children: ReactNode;
}

export function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
