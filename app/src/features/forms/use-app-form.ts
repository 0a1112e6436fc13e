import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useForm,
} from 'react-hook-form';
import type { z } from 'zod';

type Issue = z.core.$ZodRawIssue;

function describeIssue(issue: Issue, fieldMessage: string | undefined): string {
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return `Use ${issue.maximum} characters or fewer`;
  }
  if (issue.code === 'too_small' && issue.origin === 'string' && issue.minimum > 1) {
    return `Use at least ${issue.minimum} characters`;
  }
  return fieldMessage ?? 'Check this field';
}

interface AppFormOptions<Input extends FieldValues, Output> {
  /** Built from the contract's schemas, so that the form and the server share each limit. */
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /** What to say when a field is missing or malformed. Length limits have their own text. */
  messages?: Partial<Record<FieldPath<Input>, string>>;
}

/** Validates a field on its first blur, then on each change, and every field on submit. */
export function useAppForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  messages = {},
}: AppFormOptions<Input, Output>): UseFormReturn<Input, unknown, Output> {
  const resolver = zodResolver(schema, {
    error: (issue) => describeIssue(issue, messages[issue.path?.join('.') as FieldPath<Input>]),
  });
  return useForm({ resolver, defaultValues, mode: 'onTouched' });
}
