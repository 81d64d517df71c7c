import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {useAccount} from '../../account/useAccount';
import {useAppSelector} from '../../store/hooks';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';

function SignInSteps({renewalEmail}: {renewalEmail?: string}): ReactElement {
  const [email, setEmail] = useState(renewalEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const isRenewal = renewalEmail !== undefined;
  if (isCodeSent) {
    return (
      <CodeStep email={email} onChangeEmail={isRenewal ? undefined : () => setIsCodeSent(false)} />
    );
  }
  return (
    <EmailStep
      initialEmail={email}
      isRenewal={isRenewal}
      onCodeSent={sentTo => {
        setEmail(sentTo);
        setIsCodeSent(true);
      }}
    />
  );
}

export function SignInScreen(): ReactElement {
  return <SignInSteps />;
}

export function RenewSignInScreen(): ReactElement {
  const navigation = useNavigation();
  const isSignInExpired = useAppSelector(state => state.syncStatus.isSignInExpired);
  useEffect(() => {
    if (!isSignInExpired) {
      navigation.goBack();
    }
  }, [isSignInExpired, navigation]);
  return <SignInSteps renewalEmail={useAccount().user.email} />;
}
