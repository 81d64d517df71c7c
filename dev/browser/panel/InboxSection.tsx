import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import type {MailMessage} from '../../../server/mail/mailer';
import {PanelButton, Section} from './controls';
import {usePolledJson} from './usePolledJson';

function MailItem({to, subject, text}: MailMessage): ReactElement {
  const code = text.match(/\d{6}/)?.[0];
  return (
    <article className="item">
      <div>
        <strong className={code && 'code'}>{code ?? subject}</strong>
        <p className="hint">{to}</p>
      </div>
      {code && (
        <PanelButton label="Copy" icon={Copy} onClick={() => navigator.clipboard.writeText(code)} />
      )}
    </article>
  );
}

export function InboxSection(): ReactElement {
  const [messages] = usePolledJson<MailMessage[]>('/control/inbox');
  const newest = messages?.[0];
  return (
    <Section title="Inbox" icon={Mail}>
      <p className="hint">Sign in with any address: its code arrives here.</p>
      {newest && <MailItem {...newest} />}
    </Section>
  );
}
