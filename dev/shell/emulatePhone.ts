import { Dimensions } from 'react-native';
import type { PreviewControlStore } from './controlStore';

/** react-native-web measures the visual viewport, but the screen is `body`. */
function emulateWindowSize(): void {
  Object.defineProperty(window, 'visualViewport', {
    value: {
      scale: 1,
      get width() {
        return document.body.clientWidth;
      },
      get height() {
        return document.body.clientHeight;
      },
      addEventListener: window.addEventListener.bind(window),
      removeEventListener: window.removeEventListener.bind(window),
    },
  });
}

/** react-native-web reports a font scale of 1 after every resize. */
function emulateFontScale(fontScale: number): void {
  function applyFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}

/** react-native-web derives AppState from the document's visibility. */
function emulateAppState(controls: PreviewControlStore): void {
  Object.defineProperty(document, 'visibilityState', {
    get: () =>
      document.hidden || controls.getState().appState === 'background'
        ? 'hidden'
        : 'visible',
  });
  controls.subscribe((state, previousState) => {
    if (state.appState !== previousState.appState) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

export function emulatePhone(controls: PreviewControlStore): void {
  const { fontScale, systemBars } = controls.getState();
  Object.assign(document.documentElement.dataset, { fontScale, systemBars });
  emulateWindowSize();
  emulateFontScale(Number(fontScale));
  emulateAppState(controls);
}
