import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDefaultControls } from '../fakes/deviceControls';
import {
  PREVIEW_CONTROL_VALUES,
  type PreviewControls,
} from '../previewControls';

export type PreviewControlStore = StoreApi<PreviewControls>;

const DEFAULT_CONTROLS = getDefaultControls(PREVIEW_CONTROL_VALUES);

function parseQuery(query: string): Partial<PreviewControls> {
  const parameters = new URLSearchParams(query);
  const entries = Object.entries<readonly string[]>(PREVIEW_CONTROL_VALUES)
    .filter(([name]) => parameters.has(name))
    .map(([name, values]) => {
      const value = parameters.get(name)!;
      if (!values.includes(value)) {
        throw new Error(
          `Invalid query parameter ${name}=${value}; expected ${values.join(', ')}`,
        );
      }
      return [name, value];
    });
  return Object.fromEntries(entries);
}

/** The URL holds the controls, so they survive a reload. */
export function createControlStore(): PreviewControlStore {
  const controls = createStore(() => ({
    ...DEFAULT_CONTROLS,
    ...parseQuery(location.search),
  }));
  controls.subscribe(state => {
    const changedEntries = Object.entries(state).filter(
      ([name, value]) =>
        value !== DEFAULT_CONTROLS[name as keyof PreviewControls],
    );
    history.replaceState(null, '', `?${new URLSearchParams(changedEntries)}`);
  });
  return controls;
}
