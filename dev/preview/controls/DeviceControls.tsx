import { LINK_PREFIX, SECOND_MS } from '@fernday/domain';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PhoneController } from '../phone/phoneController';
import { OptionRow } from './OptionRow';

const SWITCH_OPTIONS: [boolean, string][] = [
  [false, 'Off'],
  [true, 'On'],
];

const LATENCY_OPTIONS: [number, string][] = [
  [0, 'Off'],
  [3 * SECOND_MS, 'On'],
];

interface DeviceControlsProps {
  phone: PhoneController;
  onRestart(): void;
}

export function DeviceControls({ phone, onRestart }: DeviceControlsProps): ReactNode {
  const { settings, systemUi } = phone.device;
  const state = useStore(settings);
  const isTaskRunning = useStore(systemUi, ({ backgroundRunCount }) => backgroundRunCount > 0);
  const isSwitcherOpen = useStore(systemUi, uiState => uiState.isSwitcherOpen);

  return (
    <>
      <OptionRow
        label="Airplane mode"
        options={SWITCH_OPTIONS}
        value={state.isAirplaneModeEnabled}
        onChange={isAirplaneModeEnabled => settings.setState({ isAirplaneModeEnabled })}
      />
      <OptionRow
        label="Slow network"
        options={LATENCY_OPTIONS}
        value={state.networkLatencyMs}
        onChange={networkLatencyMs => settings.setState({ networkLatencyMs })}
      />
      <OptionRow
        label="Storage full"
        options={SWITCH_OPTIONS}
        value={state.isStorageFull}
        onChange={isStorageFull => settings.setState({ isStorageFull })}
      />
      <OptionRow
        label="Passcode"
        options={SWITCH_OPTIONS}
        value={state.hasPasscode}
        onChange={hasPasscode => settings.setState({ hasPasscode })}
      />
      <OptionRow
        label="App switcher"
        options={SWITCH_OPTIONS}
        value={isSwitcherOpen}
        onChange={isOpen => systemUi.setState({ isSwitcherOpen: isOpen })}
      />
      <div className="button-row">
        <button onClick={phone.showHomeScreen}>Show widget</button>
        <button onClick={onRestart}>Restart app</button>
      </div>
      <div className="button-row">
        <button onClick={phone.quitApp}>Quit app</button>
        <button disabled={isTaskRunning} onClick={phone.runBackgroundTask}>
          {isTaskRunning ? 'Task running…' : 'Run background task'}
        </button>
      </div>
      <form className="button-row" action={form => phone.openUrl(String(form.get('url')).trim())}>
        <input name="url" aria-label="Link" placeholder={`${LINK_PREFIX}…`} required />
        <button>Open link</button>
      </form>
    </>
  );
}
