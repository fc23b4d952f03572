import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { ThemeContext, useTheme } from '../../theme';

interface Overlay {
  id: string;
  content: ReactNode;
  onDismiss?(): void;
}

interface OverlayRegistry {
  setOverlay(overlay: Overlay): void;
  removeOverlay(id: string): void;
}

const OverlayContext = createContext<OverlayRegistry | null>(null);
const OverlayStackContext = createContext<Overlay[]>([]);

/** Separate from the host, so that providers between the two can open overlays. */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const registry = useMemo<OverlayRegistry>(
    () => ({
      setOverlay: overlay =>
        setOverlays(current =>
          current.some(({ id }) => id === overlay.id)
            ? current.map(item => (item.id === overlay.id ? overlay : item))
            : [...current, overlay],
        ),
      removeOverlay: id =>
        setOverlays(current => current.filter(item => item.id !== id)),
    }),
    [],
  );
  return (
    <OverlayContext value={registry}>
      <OverlayStackContext value={overlays}>{children}</OverlayStackContext>
    </OverlayContext>
  );
}

/**
 * Draws overlays above `children` in the same view tree. React Native's Modal
 * would sit above the app lock, block a native picker on iOS while it closes,
 * and not inherit the layout direction.
 */
export function OverlayHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const overlays = useContext(OverlayStackContext);
  const topOverlay = overlays.at(-1);

  useEffect(() => {
    if (!topOverlay || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        topOverlay.onDismiss?.();
        return true;
      },
    );
    return () => subscription.remove();
  }, [topOverlay]);

  return (
    <>
      <View
        aria-hidden={topOverlay !== undefined}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {overlays.map(overlay => (
        <View
          key={overlay.id}
          aria-hidden={overlay !== topOverlay}
          collapsable={false}
          onAccessibilityEscape={overlay.onDismiss}
          style={StyleSheet.absoluteFill}
        >
          {overlay.content}
        </View>
      ))}
    </>
  );
}

interface PortalProps {
  /** Called by Android Back and the screen reader's escape gesture. */
  onDismiss?(): void;
  children: ReactNode;
}

/**
 * Renders `children` in the host. They keep the theme and the navigation of the
 * caller, but no other context that is provided below `UiProvider`.
 */
export function Portal({ onDismiss, children }: PortalProps): null {
  const registry = useContext(OverlayContext);
  if (!registry) {
    throw new Error('Portal requires a UiProvider ancestor');
  }
  const id = useId();
  const theme = useTheme();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useLayoutEffect(() => {
    const content = (
      <ThemeContext value={theme}>
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            <ErrorBoundary
              fallback={null}
              onError={error => setFailure({ error })}
            >
              {children}
            </ErrorBoundary>
          </NavigationRouteContext>
        </NavigationContext>
      </ThemeContext>
    );
    registry.setOverlay({ id, content, onDismiss });
  }, [children, id, navigation, onDismiss, registry, route, theme]);

  useLayoutEffect(() => {
    // Runs before the host mounts the content, which can then take the focus.
    Keyboard.dismiss();
    return () => registry.removeOverlay(id);
  }, [id, registry]);

  if (failure) {
    // Hands a failure in the content to the error boundary of the caller's screen.
    throw failure.error;
  }
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
