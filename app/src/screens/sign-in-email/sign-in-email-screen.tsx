import { routes } from '@toile/contract';
import type { ReactElement } from 'react';

import { LegalLinks } from './legal-links';
import { useApiMutation } from '../../api/use-api-mutation';
import { FormBody } from '../../features/forms/form-body';
import { FormTextField } from '../../features/forms/form-text-field';
import { SubmitButton } from '../../features/forms/submit-button';
import { useAppForm } from '../../features/forms/use-app-form';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { StepHeading } from '../../features/session/step-heading';
import { useSignInErrorText } from '../../features/session/use-sign-in-error-text';
import { Header, Screen } from '../../ui';

const TITLES = { signUp: 'Join Toile', signIn: 'Welcome back' };

export function SignInEmailScreen({ navigation, route }: ScreenProps<'SignInEmail'>): ReactElement {
  const { control, handleSubmit } = useAppForm({
    schema: routes.requestSignInCode.body,
    defaultValues: { email: '' },
    messages: { email: 'Enter an email like name@example.com' },
  });
  const requestCode = useApiMutation('requestSignInCode', {
    onSuccess: (_response, { body }) => navigation.navigate('SignInCode', { email: body.email }),
  });
  const errorText = useSignInErrorText(requestCode.error);
  const submitEmail = handleSubmit((body) => {
    if (!requestCode.isPending) requestCode.mutate({ body });
  });

  return (
    <Screen>
      <Header />
      <FormBody
        footer={
          <SubmitButton
            label="Send code"
            isPending={requestCode.isPending}
            error={requestCode.error}
            errorText={errorText}
            onPress={submitEmail}
          />
        }
      >
        <StepHeading
          title={TITLES[route.params.intent]}
          description="We'll email you a code, so there's no password to remember."
        />
        <FormTextField
          control={control}
          name="email"
          label="Email"
          placeholder="name@example.com"
          autoFocus
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={() => submitEmail()}
        />
        <LegalLinks />
      </FormBody>
    </Screen>
  );
}
