import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { REAL_POSITIONS } from '../preview/places';
import type { PreviewDevice } from '../preview/previewDevice';
import { SCENARIO_OPTIONS } from '../preview/scenario';
import { SelectControl } from './SelectControl';

type ControlName = keyof typeof SCENARIO_OPTIONS;

const LABELS: Record<ControlName, string> = {
  stores: 'Stores',
  accuracyM: 'Accuracy (m)',
  permission: 'Permission',
  lookup: 'Lookup',
  network: 'Network',
  syncServer: 'Sync server',
  cloudAccount: 'Cloud account',
  appState: 'App state',
  clockHours: 'Clock (+ hours)',
  ai: 'On-device AI',
  fault: 'Fault',
  deviceLanguage: 'Language',
  theme: 'Theme',
  textScale: 'Text scale',
};

interface ScenarioControlsProps {
  device: PreviewDevice;
}

export const ScenarioControls = ({
  device,
}: ScenarioControlsProps): ReactElement => {
  const scenario = useStore(device.scenario);
  const positions: Record<string, string> = {
    ...REAL_POSITIONS,
    Custom: scenario.position,
  };
  const positionNames = Object.keys(positions);
  return (
    <>
      <SelectControl
        label="Position"
        options={positionNames}
        value={positionNames.find(
          name => positions[name] === scenario.position,
        )!}
        onChange={name =>
          device.scenario.setState({ position: positions[name] })
        }
      />
      <label>
        Lat, lon
        <input
          value={scenario.position}
          onChange={event =>
            device.scenario.setState({ position: event.target.value })
          }
        />
      </label>
      {(Object.keys(LABELS) as ControlName[]).map(name => (
        <SelectControl
          key={name}
          label={LABELS[name]}
          options={SCENARIO_OPTIONS[name]}
          value={scenario[name]}
          onChange={value => device.scenario.setState({ [name]: value })}
        />
      ))}
      <label>
        Open link
        <input
          defaultValue="hereabouts://here"
          onKeyDown={event => {
            if (event.key === 'Enter') {
              device.fakes.system.openLink(event.currentTarget.value);
            }
          }}
        />
      </label>
    </>
  );
};
