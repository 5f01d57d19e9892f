import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAsyncAction } from '../useAsyncAction';

/**
 * A form with one text field. `onSubmit` receives the value as parsed by
 * `schema`. `error` is the validation error, or else the reason that it failed.
 */
export const useFieldForm = ({
  schema,
  initialValue = '',
  onSubmit,
  failureMessage,
}) => {
  const form = useForm({
    defaultValues: { value: initialValue },
    resolver: zodResolver(z.object({ value: schema })),
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'value',
  });
  const action = useAsyncAction(onSubmit, failureMessage);

  return {
    value: field.value,
    setValue: value => {
      action.clearError();
      field.onChange(value);
    },
    error: fieldState.error?.message ?? action.error,
    isBusy: action.isBusy,
    submit: () => form.handleSubmit(({ value }) => action.run(value))(),
    reset: () => form.reset(),
  };
};
