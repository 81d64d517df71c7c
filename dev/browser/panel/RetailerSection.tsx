import Truck from 'lucide-react-native/icons/truck';
import {type ReactElement, useState} from 'react';
import {postControl} from '../postControl';
import {PanelButton, RadioRow, Section} from './controls';
import {usePolledJson} from './usePolledJson';

const CONTROL_PATH = '/retailer/control';
const MODE_OPTIONS = [
  {value: 'accept', label: 'Accept'},
  {value: 'refuse', label: 'Refuse'},
  {value: 'hang', label: 'Hang'},
];
const ORDER_ACTIONS = [
  {action: 'ship', label: 'Ship'},
  {action: 'deliver', label: 'Deliver'},
  {action: 'cancel', label: 'Cancel'},
];

export function RetailerSection(): ReactElement {
  const [status, setStatus] = usePolledJson<{mode: string}>(CONTROL_PATH);
  const [message, setMessage] = useState<string>();

  async function sendAction(action: string): Promise<void> {
    setMessage((await postControl<{message: string}>(CONTROL_PATH, {action})).message);
  }

  return (
    <Section title="Retailer" icon={Truck}>
      <RadioRow
        label="New orders"
        options={MODE_OPTIONS}
        value={status?.mode}
        onChange={mode => {
          setStatus({mode});
          void sendAction(mode);
        }}
      />
      <div role="group" aria-label="Open orders" className="field">
        <span>Open orders</span>
        <div className="buttons row">
          {ORDER_ACTIONS.map(({action, label}) => (
            <PanelButton key={action} label={label} onClick={() => sendAction(action)} />
          ))}
        </div>
      </div>
      <p role="status" className="hint">
        {message}
      </p>
    </Section>
  );
}
