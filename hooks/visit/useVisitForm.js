import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { createVisitFormSchema } from '../../services/visit/visitSchema';

/** `initialStartedAt` is the start of the draft, or of the visit being edited. */
export const useVisitForm = (initialFields, initialStartedAt) => {
  const resolver = useMemo(
    () => zodResolver(createVisitFormSchema(initialStartedAt)),
    [initialStartedAt],
  );
  return useForm({
    defaultValues: initialFields,
    resolver,
    shouldFocusError: false,
  });
};
