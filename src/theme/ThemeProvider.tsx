import { colorScheme, vars } from 'nativewind';
import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export type Appearance = 'system' | 'light' | 'dark';

interface Theme {
  isDark: boolean;
  colors: Colors;
}

const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS, variables: vars(LIGHT_COLORS) };
const DARK_THEME = { isDark: true, colors: DARK_COLORS, variables: vars(DARK_COLORS) };

const ThemeContext = createContext<Theme>(LIGHT_THEME);

/** For props that take a colour value. Views use classes such as `bg-card`. */
export function useTheme(): Theme {
  return use(ThemeContext);
}

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  // Keyboards and system sheets follow the native scheme.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <ThemeContext value={theme}>
      <View className="flex-1 bg-background" style={theme.variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
