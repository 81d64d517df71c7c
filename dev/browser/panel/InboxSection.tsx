import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import type {MailMessage} from '../../../server/mail/mailer';
import {PanelButton, Section} from './controls';
import {usePolledJson} from './usePolledJson';

function MailItem({to, subject, text}: MailMessage): ReactElement {
  const code = text.match(/\d{6}/)?.[0];
  return (
    <li className="item">
      <div>
        <strong className={code && 'code'}>{code ?? subject}</strong>
        <p className="hint">To {to}</p>
      </div>
      {code && (
        <PanelButton label="Copy" icon={Copy} onClick={() => navigator.clipboard.writeText(code)} />
      )}
    </li>
  );
}

export function InboxSection(): ReactElement {
  const [messages = []] = usePolledJson<MailMessage[]>('/control/inbox');
  return (
    <Section title="Inbox" icon={Mail}>
      <p className="hint">Sign in with any address: its code arrives here.</p>
      <ul>
        {messages.map((message, index) => (
          <MailItem key={messages.length - index} {...message} />
        ))}
      </ul>
    </Section>
  );
}
