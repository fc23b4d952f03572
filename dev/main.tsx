import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';
import { isStorageEmpty } from './services/browserStorage';
import { ControlPanel } from './shell/ControlPanel';
import { createControlStore } from './shell/controlStore';
import { emulatePhone } from './shell/emulatePhone';
import { loadFonts } from './shell/fonts';
import { SystemBars } from './shell/SystemBars';

const appRoot = createRoot(document.getElementById('app')!);

async function startPreview(): Promise<void> {
  const controls = createControlStore();
  emulatePhone(controls);

  // The panel is a sibling of `body`, because `body` is the phone's screen.
  const panelElement = document.createElement('aside');
  panelElement.id = 'control-panel';
  document.documentElement.append(panelElement);
  createRoot(panelElement).render(<ControlPanel controls={controls} />);
  createRoot(document.getElementById('system-bars')!).render(
    <SystemBars controls={controls} />,
  );

  const [fontFiles, wasStorageEmpty] = await Promise.all([
    loadFonts(),
    isStorageEmpty(),
    LoadSkiaWeb({ locateFile: () => canvasKitWasmUrl }),
  ]);
  // Modules that import Skia must be evaluated after CanvasKit has loaded.
  const [{ App }, { createPreviewServices }] = await Promise.all([
    import('../src/App'),
    import('./services/createPreviewServices'),
  ]);
  const services = await createPreviewServices(controls, fontFiles);

  if (controls.getState().sampleData === '1' && wasStorageEmpty) {
    appRoot.render(<p className="startup-message">Loading sample data…</p>);
    const { installSampleData } = await import('./shell/installSampleData');
    await installSampleData(services);
  }

  appRoot.render(<App services={services} />);
  window.preview = { setControls: changes => controls.setState(changes) };
}

startPreview().catch((error: Error) => {
  appRoot.render(
    <p className="startup-message" role="alert">
      {error.message}
    </p>,
  );
  console.error(error);
});
