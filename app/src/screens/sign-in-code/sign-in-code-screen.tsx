import { SIGN_IN_CODE_LENGTH } from '@toile/contract';
import { type ReactElement, useState } from 'react';

import { CodeField } from './code-field';
import { ResendButton } from './resend-button';
import { describeError } from '../../api/error-text';
import { hasErrorCode } from '../../api/request-error';
import { useApiMutation } from '../../api/use-api-mutation';
import { FormBody } from '../../features/forms/form-body';
import { SubmitButton } from '../../features/forms/submit-button';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { useSessionStore } from '../../features/session/session-context';
import { StepHeading } from '../../features/session/step-heading';
import { useSignInErrorText } from '../../features/session/use-sign-in-error-text';
import { Column, Header, Screen, playSuccessHaptic, useToast } from '../../ui';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const sessionStore = useSessionStore();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [requestError, setRequestError] = useState<Error>();
  const [resendCount, setResendCount] = useState(0);
  const requestErrorText = useSignInErrorText(requestError);

  function clearErrors(): void {
    setCodeError(undefined);
    setRequestError(undefined);
  }

  const createSession = useApiMutation('createSession', {
    onMutate: clearErrors,
    async onSuccess(session) {
      await sessionStore.startSession(session);
      playSuccessHaptic();
    },
    onError(error) {
      if (!hasErrorCode(error, 'invalid_code')) return setRequestError(error);
      const { title, description } = describeError(error);
      setCodeError(`${title}. ${description}`);
      setCode('');
    },
  });
  const resendCode = useApiMutation('requestSignInCode', {
    onMutate: clearErrors,
    onSuccess() {
      setCode('');
      setResendCount((count) => count + 1);
      showToast({ message: 'New code sent' });
    },
    onError: setRequestError,
  });

  function submitCode(): void {
    if (code.length === SIGN_IN_CODE_LENGTH) createSession.mutate({ body: { email, code } });
    else setCodeError(`Enter all ${SIGN_IN_CODE_LENGTH} digits`);
  }

  function changeCode(newCode: string): void {
    if (createSession.isPending || newCode === code) return;
    setCode(newCode);
    setCodeError(undefined);
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      createSession.mutate({ body: { email, code: newCode } });
    }
  }

  return (
    <Screen>
      <Header />
      <FormBody
        footer={
          <SubmitButton
            label="Continue"
            isPending={createSession.isPending}
            error={requestError}
            errorText={requestErrorText}
            onPress={submitCode}
          />
        }
      >
        <StepHeading title="Check your email" description="We sent a code to" email={email} />
        <Column gap="sm">
          <CodeField code={code} error={codeError} onChange={changeCode} />
          <ResendButton
            key={resendCount}
            isPending={resendCode.isPending}
            onPress={() => resendCode.mutate({ body: { email } })}
          />
        </Column>
      </FormBody>
    </Screen>
  );
}
