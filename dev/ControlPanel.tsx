import type { ReactNode } from 'react';

import { DEMO_BARCODE } from './demo/household';
import { parameters, reloadWithParameter } from './parameters';
import { DATA_SETS } from './prepareStorage';
import {
  CAMERA_STATES,
  NETWORK_MODES,
  previewServices,
} from './previewServices';

const SAMPLE_BARCODES = {
  saved: DEMO_BARCODE,
  'found online': '3017620422003',
  unknown: '4006381333931',
};

interface SelectProps {
  label: string;
  name: string;
  values: readonly string[];
}

function ParameterSelect({ label, name, values }: SelectProps) {
  return (
    <label>
      {label}
      <select
        defaultValue={parameters.get(name) ?? undefined}
        onChange={event => reloadWithParameter(name, event.target.value)}
      >
        {values.map(value => (
          <option key={value} value={value}>
            {value.replace(/[A-Z]/, ' $&').toLowerCase()}
          </option>
        ))}
      </select>
    </label>
  );
}

export function ControlPanel(): ReactNode {
  const { camera } = previewServices;

  return (
    <>
      <h1>Pennyshelf preview</h1>
      <p>
        The phone app in a browser, with a fake camera and a fake product
        database.
      </p>

      <h2>Reset the data to</h2>
      <div className="buttons">
        {DATA_SETS.map(dataSet => (
          <button
            key={dataSet}
            onClick={() => reloadWithParameter('data', dataSet)}
          >
            {dataSet}
          </button>
        ))}
      </div>

      <h2>Scan a barcode</h2>
      <p>Open the Scan tab first.</p>
      <div className="buttons">
        {Object.entries(SAMPLE_BARCODES).map(([label, code]) => (
          <button key={code} onClick={() => camera.emitBarcode(code)}>
            {label}
          </button>
        ))}
      </div>
      <form action={fields => camera.emitBarcode(String(fields.get('code')))}>
        <input
          name="code"
          aria-label="Digits to feed"
          placeholder="Any other code"
        />
        <button>Feed</button>
      </form>

      <h2>Device</h2>
      <ParameterSelect label="Camera" name="camera" values={CAMERA_STATES} />
      <ParameterSelect label="Network" name="network" values={NETWORK_MODES} />
      <ParameterSelect
        label="Text size"
        name="fontScale"
        values={['1', '1.5', '2']}
      />
    </>
  );
}
