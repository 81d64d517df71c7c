import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileInput from 'lucide-react-native/icons/file-input';
import type {ReactElement} from 'react';
import {useObservable} from '../../../src/store/useObservable';
import type {PhoneAction} from '../../devices/createSimulator';
import type {PhoneHandle} from '../phoneHandle';
import {FileButton, Section} from './controls';

const ACTION_TITLES: Record<PhoneAction['kind'], string> = {
  share: 'Shared a file',
  call: 'Started a call',
  textMessage: 'Drafted a text message',
  openUrl: 'Opened a link',
  openSettings: 'Opened the phone’s settings',
  copy: 'Copied text',
  alarm: 'Sounded the alarm and vibrated',
};

export function HandoffSection({phone}: {phone: PhoneHandle}): ReactElement {
  const items = useObservable(phone.simulator.actions).map(({kind, detail}, index) => (
    <li key={index} className="item">
      <div>
        <strong>{ACTION_TITLES[kind]}</strong>
        <p className="hint">
          {kind === 'openUrl' ? (
            <a href={detail} target="_blank" rel="noreferrer">
              {detail}
            </a>
          ) : (
            detail
          )}
        </p>
      </div>
    </li>
  ));
  return (
    <Section title="Other apps" icon={ArrowLeftRight}>
      {items.length === 0 && (
        <p className="hint">Calls, texts, links, shared files and alarms from the app show here.</p>
      )}
      <ul tabIndex={0}>{items.reverse()}</ul>
      <FileButton
        label="Open a file with Roostline"
        icon={FileInput}
        onChoose={phone.openFileWithApp}
      />
    </Section>
  );
}
