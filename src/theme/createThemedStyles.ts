import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from './ThemeProvider';

/**
 * Returns a hook that builds the style sheet once per theme:
 *
 *     const useStyles = createThemedStyles(({ colors }) => ({
 *       row: { padding: spacing.lg, backgroundColor: colors.surface },
 *     }));
 */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const cache: Partial<Record<Theme['colorScheme'], Styles>> = {};
  return function useStyles(): Styles {
    const theme = useTheme();
    return (cache[theme.colorScheme] ??= StyleSheet.create(buildStyles(theme)));
  };
}
