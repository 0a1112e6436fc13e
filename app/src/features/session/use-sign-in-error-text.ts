import { type ErrorText, describeError } from '../../api/error-text';
import { hasErrorCode, isOutcomeUnknown } from '../../api/request-error';
import { useApiQuery } from '../../api/use-api-query';

const UNAVAILABLE_TEXT: ErrorText = {
  title: 'Sign-in unavailable, try again',
  description: 'Check your connection, or wait a moment.',
};

export function useSignInErrorText(error: unknown): ErrorText {
  // A suspended user cannot open Help, so the error itself gives the support address.
  const isSuspended = hasErrorCode(error, 'account_suspended');
  const settings = useApiQuery('getSettings', {}, { enabled: isSuspended }).data;

  if (isOutcomeUnknown(error) || hasErrorCode(error, 'mail_unavailable')) return UNAVAILABLE_TEXT;
  if (isSuspended && settings) {
    const description = `Write to ${settings.supportEmail} if you think this is wrong.`;
    return { ...describeError(error), description };
  }
  return describeError(error);
}
