import {zodResolver} from '@hookform/resolvers/zod';
import {codeRequestSchema} from '@roostline/core/api/auth';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useSession} from '../../account/useAccount';
import {Button} from '../../components/Button';
import {describeError} from '../../components/feedback/toast';
import {FormTextField} from '../../components/forms/formFields';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {SignInLayout} from './SignInLayout';

interface EmailStepProps {
  initialEmail: string;
  /** True when renewing an expired sign-in, which keeps its address. */
  isRenewal: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailStep({initialEmail, isRenewal, onCodeSent}: EmailStepProps): ReactElement {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: {email: initialEmail},
  });

  async function requestCode({email}: {email: string}): Promise<void> {
    await session.requestCode(email);
    onCodeSent(email);
  }
  const submit = useAsyncAction(
    () => form.handleSubmit(requestCode)(),
    error => form.setError('email', {message: describeError(error)}),
  );

  return (
    <SignInLayout
      title={isRenewal ? 'Welcome back' : 'What’s your e-mail?'}
      message={
        isRenewal
          ? 'Sign in again, and your waiting changes will sync.'
          : 'We’ll send you a code. New here? That creates your account too.'
      }
      footer={<Button label="Send code" isBusy={submit.isRunning} onPress={submit.run} />}>
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        placeholder="rider@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        readOnly={isRenewal}
        onSubmitEditing={() => submit.run()}
      />
    </SignInLayout>
  );
}
