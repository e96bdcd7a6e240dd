import { useState, type ReactElement } from 'react';
import type { PreviewDevice } from '../preview/previewDevice';
import { ScenarioControls } from './ScenarioControls';
import { SelectControl } from './SelectControl';
import { WatchPanel } from './WatchPanel';

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  'small phone': { width: 320, height: 568 },
  'phone, landscape': { width: 844, height: 390 },
  tablet: { width: 1024, height: 768 },
};

type SizeName = keyof typeof WINDOW_SIZES;

/** The app in a frame of device size, beside the controls of its simulated world. */
export const Workbench = (): ReactElement => {
  const [device, setDevice] = useState<PreviewDevice>();
  const [sizeName, setSizeName] = useState<SizeName>('phone');

  return (
    <main className="workbench">
      <iframe
        title="Hereabouts"
        src={`/app${location.search}`}
        style={WINDOW_SIZES[sizeName]}
        onLoad={event => setDevice(event.currentTarget.contentWindow?.device)}
      />
      <section className="panel" aria-label="Controls">
        <h1>Hereabouts preview</h1>
        {device && <ScenarioControls device={device} />}
        <SelectControl
          label="Window"
          options={Object.keys(WINDOW_SIZES) as SizeName[]}
          value={sizeName}
          onChange={setSizeName}
        />
        <a href="/?device=b" target="_blank">
          Open a second device
        </a>
      </section>
      {device && <WatchPanel device={device} />}
    </main>
  );
};
