import LogOut from 'lucide-react-native/icons/log-out';
import {type ReactElement, useState} from 'react';
import {useSession} from '../../account/useAccount';
import {ConfirmDialog} from '../../components/feedback/ConfirmDialog';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {ListRow} from '../../components/ListRow';
import {useLocalOnlyWork} from './useLocalOnlyWork';

export function SignOutRow(): ReactElement {
  const signOut = useAsyncAction(useSession().signOut);
  const localOnlyWork = useLocalOnlyWork();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow icon={LogOut} label="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        icon={LogOut}
        title="Sign out?"
        message={
          localOnlyWork
            ? `Signing out clears this phone. You will lose ${localOnlyWork}.`
            : 'Your bikes, rides and reminders are cleared from this phone. They come back when you sign in again.'
        }
        confirmLabel={localOnlyWork ? 'Sign out anyway' : 'Sign out'}
        isDestructive={localOnlyWork !== ''}
        onConfirm={signOut.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
