import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { createVisitFormSchema } from '../../services/visit/visitSchema';

/** `initialStartedAt` is the start of the draft, or of the visit being edited. */
export const useVisitForm = (initialFields, initialStartedAt) =>
  useForm({
    defaultValues: initialFields,
    resolver: zodResolver(createVisitFormSchema(initialStartedAt)),
    shouldFocusError: false,
  });
