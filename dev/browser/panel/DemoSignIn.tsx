import LogIn from 'lucide-react-native/icons/log-in';
import type {ReactElement} from 'react';
import {useAsyncAction} from '../../../src/components/hooks/useAsyncAction';
import {useObservable} from '../../../src/store/useObservable';
import {DEMO_EMAIL} from '../../seed/demoRider';
import type {PhoneHandle} from '../phoneHandle';
import {PanelButton, useErrorMessage} from './controls';

export function DemoSignIn({phone}: {phone: PhoneHandle}): ReactElement {
  const session = useObservable(phone.session.state);
  const [runAction, errorMessage] = useErrorMessage();
  const signIn = useAsyncAction(() => runAction(() => phone.signIn(DEMO_EMAIL)));

  if (session.status === 'signedIn' && session.account.user.email === DEMO_EMAIL) {
    return <p className="demo hint">Signed in as the demo rider</p>;
  }
  return (
    <div className="demo">
      <PanelButton
        label="Try the demo rider"
        icon={LogIn}
        isPrimary
        isDisabled={signIn.isRunning}
        onClick={signIn.run}
      />
      {errorMessage}
    </div>
  );
}
