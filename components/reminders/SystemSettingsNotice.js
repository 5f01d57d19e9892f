import { useAsyncAction } from '../../hooks/useAsyncAction';
import { FieldError } from '../common/FieldError';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';

/** A notice whose button opens a page of the system settings with `onOpen`. */
export const SystemSettingsNotice = ({
  buttonTitle,
  onOpen,
  ...noticeProps
}) => {
  const { run, error } = useAsyncAction(
    () => onOpen(),
    'That didn’t open. Find Twoply in your phone’s Settings app.',
  );

  return (
    <>
      <Notice {...noticeProps}>
        <TextButton title={buttonTitle} onPress={run} />
      </Notice>
      <FieldError message={error} />
    </>
  );
};
