import { useSyncExternalStore, type ReactElement } from 'react';

import {
  isSwitchOn,
  setSwitch,
  subscribeToSwitches,
  SWITCH_LABELS,
  type SwitchName,
} from '../../standIns/previewSwitches';
import { controlApi, POLLING_OPTIONS } from './controlApi';

export function SwitchesSection(): ReactElement {
  const { data: model } = controlApi.useGetModelQuery(undefined, POLLING_OPTIONS);
  const [updateModel] = controlApi.useUpdateModelMutation();
  return (
    <section>
      <h2>Conditions</h2>
      {(Object.keys(SWITCH_LABELS) as SwitchName[]).map(name => (
        <DeviceSwitch key={name} name={name} />
      ))}
      <CheckboxRow
        label="AI suggestions fail"
        isOn={model?.isFailing ?? false}
        onChange={isFailing => updateModel({ isFailing })}
      />
    </section>
  );
}

function DeviceSwitch({ name }: { name: SwitchName }): ReactElement {
  const isOn = useSyncExternalStore(subscribeToSwitches, () => isSwitchOn(name));
  return (
    <CheckboxRow
      label={SWITCH_LABELS[name]}
      isOn={isOn}
      onChange={value => setSwitch(name, value)}
    />
  );
}

interface CheckboxRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function CheckboxRow({ label, isOn, onChange }: CheckboxRowProps): ReactElement {
  return (
    <label className="row">
      {label}
      <input type="checkbox" checked={isOn} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}
