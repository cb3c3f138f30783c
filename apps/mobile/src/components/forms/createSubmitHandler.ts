import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** For a form that the return key also submits: unlike a busy button, that key stays active during a request. */
export function createSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  mutation: { isPending: boolean },
  onValid: (values: Output) => void,
): () => void {
  return () => {
    if (!mutation.isPending) void form.handleSubmit(onValid)();
  };
}
