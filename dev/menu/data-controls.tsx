import { ButtonRow } from '@/components/ButtonRow';
import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { useLocalization } from '@/shared/i18n/localization-context';
import { STATE_KEY } from '@/store/persistence';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInDay } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DevEnvironment } from '../dev-environment';
import { FAKE_SETTINGS_KEY } from '../fake-settings';
import { createSampleState } from '../samples/sample-state';

const SAMPLE_ITEM_COUNTS = [12, 20, 200, 2000];
const CLOCK_STEPS_DAYS = [1, 30, 365];

export interface DataControlsProps {
  environment: DevEnvironment;
  onRestart: () => void;
}

export function DataControls({
  environment: { services, settings },
  onRestart,
}: DataControlsProps): ReactNode {
  const localization = useLocalization();
  const clockOffsetMs = useStore(settings, (values) => values.clockOffsetMs);

  async function restartWithState(stateText: string): Promise<void> {
    await AsyncStorage.setItem(STATE_KEY, stateText);
    onRestart();
  }

  function loadSample(itemCount: number): Promise<void> {
    return restartWithState(
      JSON.stringify(createSampleState({ itemCount, now: services.getNow(), localization })),
    );
  }

  async function corruptStateAfterCopy(): Promise<void> {
    const stateText = await AsyncStorage.getItem(STATE_KEY);
    const savedAt = services.getNow().toISOString();
    await services.recoveryFile.writeText(`{"savedAt":"${savedAt}","state":${stateText}}`);
    await restartWithState('{"formatVersion":1,');
  }

  async function resetInstall(): Promise<void> {
    await AsyncStorage.multiRemove([STATE_KEY, FAKE_SETTINGS_KEY]);
    await services.recoveryFile.writeText('').catch(console.warn);
    onRestart();
  }

  return (
    <>
      <FormField label="Data (replaces what is stored)">
        <ButtonRow>
          {SAMPLE_ITEM_COUNTS.map((itemCount) => (
            <Chip
              key={itemCount}
              label={`${itemCount} items`}
              onPress={() => loadSample(itemCount)}
            />
          ))}
          <Chip label="Fresh install" onPress={resetInstall} />
          <Chip label="Corrupt" onPress={corruptStateAfterCopy} />
          <Chip label="Newer format" onPress={() => restartWithState('{"formatVersion":99}')} />
        </ButtonRow>
      </FormField>
      <FormField label={`Clock (+${Math.round(clockOffsetMs / millisecondsInDay)} days)`}>
        <ButtonRow>
          {CLOCK_STEPS_DAYS.map((dayCount) => (
            <Chip
              key={dayCount}
              label={`+${dayCount} d`}
              onPress={() =>
                settings.setState({ clockOffsetMs: clockOffsetMs + dayCount * millisecondsInDay })
              }
            />
          ))}
          <Chip label="Now" onPress={() => settings.setState({ clockOffsetMs: 0 })} />
          <Chip label="Restart app" onPress={onRestart} />
        </ButtonRow>
      </FormField>
    </>
  );
}
