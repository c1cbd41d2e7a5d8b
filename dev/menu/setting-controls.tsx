import { ButtonRow } from '@/components/ButtonRow';
import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { BILLING_MODES, type FakeSettings, type FakeSettingsStore } from '../fake-settings';
import { FAULT_MODES } from '../fault-modes';

type ScalarSettingName = Exclude<keyof FakeSettings, 'insets'>;

interface SettingControl {
  name: ScalarSettingName;
  options: readonly FakeSettings[ScalarSettingName][];
  needsRestart?: boolean;
}

const COMMON_CONTROLS: SettingControl[] = [
  { name: 'billingMode', options: BILLING_MODES },
  { name: 'isTrialEligible', options: [true, false] },
  { name: 'isOnline', options: [true, false] },
  { name: 'readMode', options: FAULT_MODES, needsRestart: true },
  { name: 'writeMode', options: FAULT_MODES },
];

const BROWSER_CONTROLS: SettingControl[] = [
  { name: 'permission', options: ['undetermined', 'granted', 'denied'] },
  { name: 'permissionAnswer', options: ['granted', 'denied'] },
  { name: 'reminderMode', options: FAULT_MODES },
  { name: 'isScreenReaderEnabled', options: [true, false] },
  { name: 'platform', options: ['ios', 'android'], needsRestart: true },
  { name: 'fontScale', options: [1, 1.3, 2], needsRestart: true },
  { name: 'shouldCalendarThrow', options: [true, false], needsRestart: true },
];

const CONTROLS =
  Platform.OS === 'web' ? [...COMMON_CONTROLS, ...BROWSER_CONTROLS] : COMMON_CONTROLS;

interface SettingControlsProps {
  settings: FakeSettingsStore;
  onRestart: () => void;
}

export function SettingControls({ settings, onRestart }: SettingControlsProps): ReactNode {
  const values = useStore(settings);
  return CONTROLS.map(({ name, options, needsRestart }) => (
    <FormField key={name} label={name}>
      <ButtonRow>
        {options.map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            label={String(option)}
            accessibilityLabel={`${name}: ${option}`}
            isSelected={values[name] === option}
            onPress={() => {
              settings.setState({ [name]: option });
              if (needsRestart) onRestart();
            }}
          />
        ))}
      </ButtonRow>
    </FormField>
  ));
}
