import { INITIAL_FORM_DEFAULTS } from '../../constants/visit';
import { useGetFormDefaultsQuery } from '../../store/visit/visitApi';

/** Returns null while loading. A failed read must not prevent logging a visit. */
export const useFormDefaults = () => {
  const { data, isError } = useGetFormDefaultsQuery();
  return data ?? (isError ? INITIAL_FORM_DEFAULTS : null);
};
