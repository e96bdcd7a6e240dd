import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PreviewDevice } from '../preview/previewDevice';
import { SelectControl } from './SelectControl';
import { WatchFace } from './WatchFace';

interface WatchPanelProps {
  device: PreviewDevice;
}

export const WatchPanel = ({ device }: WatchPanelProps): ReactElement => {
  const { isPhoneReachable, setPhoneReachable } = useStore(device.watch);
  return (
    <section className="panel" aria-label="Watch">
      <h2>Watch</h2>
      <div className="watch">
        <WatchFace device={device} />
      </div>
      <SelectControl
        label="Phone"
        options={['in reach', 'out of reach']}
        value={isPhoneReachable ? 'in reach' : 'out of reach'}
        onChange={value => setPhoneReachable(value === 'in reach')}
      />
    </section>
  );
};
