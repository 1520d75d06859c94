import { AppRegistry } from 'react-native';
import { createRoot } from 'react-dom/client';

import { App } from '@app/App';

import { completeReactNativeWeb } from './completeReactNativeWeb';
import { ControlPanel } from './ControlPanel';
import { parameters } from './parameters';
import { prepareStorage } from './prepareStorage';
import { previewServices } from './previewServices';

const BARCODE_INTERVAL_MS = 300;

/** Shows the `barcode` parameters to the camera, one at a time, once it is active. */
function feedBarcodes(codes: string[]): void {
  const { camera } = previewServices;
  const timer = setInterval(() => {
    if (codes.length === 0) clearInterval(timer);
    else if (camera.isActive()) camera.emitBarcode(codes.shift() ?? '');
  }, BARCODE_INTERVAL_MS);
}

function PreviewApp() {
  return <App services={previewServices} />;
}

async function startPreview(): Promise<void> {
  completeReactNativeWeb(Number(parameters.get('fontScale') ?? 1));
  await prepareStorage(previewServices);
  feedBarcodes(parameters.getAll('barcode'));

  AppRegistry.registerComponent('Preview', () => PreviewApp);
  AppRegistry.runApplication('Preview', {
    rootTag: document.getElementById('phone'),
  });
  const panel = document.getElementById('control-panel');
  if (panel) createRoot(panel).render(<ControlPanel />);
}

startPreview();
