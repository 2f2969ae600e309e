import { emailSchema, getErrorReason } from '@fernday/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

const formSchema = z.object({ email: emailSchema });

export interface EmailFormState {
  control: Control<z.infer<typeof formSchema>>;
  isSubmitting: boolean;
  submitForm(): Promise<void>;
}

/** `onSubmit` receives the canonical address. Its rejection becomes the error of the field. */
export function useEmailForm(
  initialEmail: string,
  onSubmit: (email: string) => Promise<void>,
): EmailFormState {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const { isSubmitting } = useFormState({ control });
  const submitForm = handleSubmit(({ email }) =>
    onSubmit(email).catch(error => setError('email', { message: getErrorReason(error) })),
  );
  return { control, isSubmitting, submitForm };
}
