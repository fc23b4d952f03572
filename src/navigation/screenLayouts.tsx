import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Suspense, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { Button, ErrorState, Screen } from '../components/ui';
import { ThemeProvider } from '../theme';

function ScreenError({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen scrollable={false}>
      <ErrorState
        title={t('shell.screenError.title')}
        error={error}
        onRetry={resetErrorBoundary}
      >
        {navigation.canGoBack() && (
          <Button
            variant="text"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </ErrorState>
    </Screen>
  );
}

function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar barStyle="light-content" />;
}

/** A failure in one screen leaves the others usable. */
export function renderScreenLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ScreenError}>
      <Suspense>{children}</Suspense>
    </ErrorBoundary>
  );
}

/** For the screens that are black in both themes. */
export function renderMediaScreenLayout(props: {
  children: ReactNode;
}): ReactElement {
  return (
    <ThemeProvider preference="dark">
      <LightStatusBar />
      {renderScreenLayout(props)}
    </ThemeProvider>
  );
}
