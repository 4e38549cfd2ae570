import AsyncStorage from "@react-native-async-storage/async-storage";
import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";
import { DefaultTheme, ThemeProvider as NavigationThemeProvider, type Theme } from "expo-router";
import { StatusBar } from "expo-status-bar";
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ComponentProps,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { darkTheme, lightTheme, type AppTheme } from "@/theme/themes";

type ThemePreference = "system" | "light" | "dark";

interface ThemePreferenceValue {
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

const PREFERENCE_STORAGE_KEY = "theme-preference";

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, color, size }) => (
    <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />
  ),
};

const ThemePreferenceContext = createContext<ThemePreferenceValue | null>(null);

function createNavigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState<ThemePreference>("system");

  useEffect(() => {
    void AsyncStorage.getItem(PREFERENCE_STORAGE_KEY).then((storedPreference) => {
      if (storedPreference === "light" || storedPreference === "dark")
        setPreference(storedPreference);
    });
  }, []);

  const value = useMemo<ThemePreferenceValue>(
    () => ({
      preference,
      setPreference: (nextPreference) => {
        setPreference(nextPreference);
        void AsyncStorage.setItem(PREFERENCE_STORAGE_KEY, nextPreference);
      },
    }),
    [preference],
  );
  const scheme = preference === "system" ? systemScheme : preference;
  const theme = scheme === "dark" ? darkTheme : lightTheme;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <ThemePreferenceContext value={value}>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <NavigationThemeProvider value={navigationTheme}>
          <StatusBar style={theme.dark ? "light" : "dark"} />
          {children}
        </NavigationThemeProvider>
      </PaperProvider>
    </ThemePreferenceContext>
  );
}

export function useThemePreference(): ThemePreferenceValue {
  const value = use(ThemePreferenceContext);
  if (!value) throw new Error("useThemePreference was called outside ThemeProvider");
  return value;
}
