import { useStore } from 'zustand';
import Card from '../components/Card';
import ChipGroup from '../components/ChipGroup';
import Field from '../components/forms/Field';
import SwitchRow from '../components/forms/SwitchRow';
import Section from '../components/Section';
import { FAKE_MODES } from './devSettings';

const FAKE_LABELS = {
  mediaMode: 'Media store',
  geocoderMode: 'Address search',
  billingMode: 'App store billing',
  communityMode: 'Community lists',
};

const toOption = (mode) => ({ id: mode, label: mode[0].toUpperCase() + mode.slice(1) });

/** Switches the connection and the stand-ins. Only the dev entry point adds it to Settings. */
export default function DevMenu({ settings }) {
  const values = useStore(settings);
  return (
    <Section title="Developer">
      <Card isPadded>
        <SwitchRow
          label="Offline"
          hint="Acts like airplane mode"
          value={values.isOffline}
          onChange={(isOffline) => settings.setState({ isOffline })}
        />
        {Object.entries(FAKE_LABELS).map(([name, label]) => (
          <Field key={name} label={label}>
            <ChipGroup
              label={label}
              options={FAKE_MODES[name].map(toOption)}
              value={values[name]}
              onChange={(mode) => settings.setState({ [name]: mode })}
            />
          </Field>
        ))}
      </Card>
    </Section>
  );
}
