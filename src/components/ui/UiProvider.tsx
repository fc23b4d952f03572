import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { getTextDirection } from '../../domain/languages';
import { useLanguage } from '../../hooks/useLanguage';
import { createThemedStyles, useTheme } from '../../theme';
import { ConfirmProvider } from './ConfirmProvider';
import { DirectionView } from './direction';
import { OverlayHost, OverlayProvider } from './OverlayHost';
import { ToastProvider } from './ToastProvider';

/**
 * Overlays render here, so every provider that their content reads (theme, i18n,
 * services, queries, safe area, keyboard) must be above this component.
 */
export function UiProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  return (
    <DirectionView
      direction={getTextDirection(useLanguage())}
      style={styles.root}
    >
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ToastProvider>
        <OverlayProvider>
          <ConfirmProvider>
            <OverlayHost>{children}</OverlayHost>
          </ConfirmProvider>
        </OverlayProvider>
      </ToastProvider>
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
