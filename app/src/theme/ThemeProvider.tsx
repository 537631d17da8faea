import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Appearance as NativeAppearance, Platform, useColorScheme } from 'react-native';

import { useLocale } from '@/i18n';
import { usePreference } from '@/preferences/usePreference';

import { getInvertedColors, palettes, type Colors, type ColorScheme } from './colors';
import { typographies, type Typography } from './typography';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  typography: Typography;
}

export const appearances = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof appearances)[number];

interface AppearancePreference {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: palettes.light,
  typography: typographies.en,
});
const AppearanceContext = createContext<AppearancePreference | null>(null);

/** Provides the theme for the stored appearance and the language. Goes inside `I18nProvider`. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [appearance, setAppearance] = usePreference('preference.appearance', appearances);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { language } = useLocale();
  const scheme = appearance === 'light' || appearance === 'dark' ? appearance : systemScheme;

  const theme = useMemo<Theme>(
    () => ({ scheme, colors: palettes[scheme], typography: typographies[language] }),
    [scheme, language],
  );

  // The root view shows during screen transitions and behind the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  // The OS draws the date dialogs, the photo picker and the share sheet. A browser has no override.
  useEffect(() => {
    if (!appearance || Platform.OS === 'web') return;
    NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  if (!appearance) return null;
  return (
    <AppearanceContext value={{ appearance, setAppearance }}>
      <ThemeContext value={theme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </AppearanceContext>
  );
}

/** Gives its children the palette of an inverted card, so that any primitive can sit on one. */
export function InvertedThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useTheme();
  const invertedTheme = useMemo(
    () => ({ ...theme, colors: getInvertedColors(theme.scheme) }),
    [theme],
  );
  return <ThemeContext value={invertedTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns the stored choice between the system's, the light and the dark scheme. */
export function useAppearancePreference(): AppearancePreference {
  const preference = useContext(AppearanceContext);
  if (!preference) throw new Error('useAppearancePreference requires a ThemeProvider ancestor');
  return preference;
}
