import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  PREVIEW_CONTROL_VALUES,
  type PreviewControls,
} from '../previewControls';
import { eraseStorage } from '../services/browserStorage';
import type { PreviewControlStore } from './controlStore';

type ControlName = keyof PreviewControls;

const SECTIONS: Record<string, [ControlName, label: string][]> = {
  Device: [
    ['network', 'Network'],
    ['freeStorage', 'Free storage'],
    ['deviceLock', 'Device lock'],
    ['appState', 'App state'],
    ['dictation', 'Dictation'],
  ],
  Permissions: [
    ['cameraPermission', 'Camera'],
    ['microphonePermission', 'Microphone'],
    ['permissionResponse', 'When asked'],
  ],
  'Store and ads': [
    ['billing', 'Billing'],
    ['purchase', 'Purchase'],
    ['ads', 'Ads'],
  ],
};

/** Converts `lateSuccess` to `Late success`. */
function formatValue(value: string): string {
  const words = value.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
  return words[0].toUpperCase() + words.slice(1);
}

interface ControlPanelProps {
  controls: PreviewControlStore;
}

export function ControlPanel({ controls }: ControlPanelProps): ReactElement {
  const state = useStore(controls);

  async function replaceData(sampleData: PreviewControls['sampleData']) {
    await eraseStorage();
    controls.setState({ sampleData, purchase: 'none' });
    location.reload();
  }

  return (
    <>
      <h1>Findmark preview</h1>
      <p>The phone app, with stand-ins for the hardware and the stores.</p>
      <div className="options actions">
        <button onClick={() => replaceData('1')}>Load sample data</button>
        <button onClick={() => location.reload()}>Restart app</button>
        <button onClick={() => replaceData('0')}>Reset</button>
      </div>
      {Object.entries(SECTIONS).map(([title, rows]) => (
        <section key={title}>
          <h2>{title}</h2>
          {rows.map(([name, label]) => (
            <div key={name} role="radiogroup" aria-label={label}>
              <span>{label}</span>
              <div className="options">
                {PREVIEW_CONTROL_VALUES[name].map(value => (
                  <button
                    key={value}
                    role="radio"
                    aria-checked={state[name] === value}
                    onClick={() => controls.setState({ [name]: value })}
                  >
                    {formatValue(value)}
                  </button>
                ))}
              </div>
            </div>
          ))}
        </section>
      ))}
    </>
  );
}
