import { useExternalLinks } from '../../hooks/useExternalLinks';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';

/** A notice whose button opens the system settings, with `openPage` if given. */
export const SystemSettingsNotice = ({
  buttonTitle,
  openPage,
  ...noticeProps
}) => {
  const { openSystemSettings } = useExternalLinks();
  return (
    <Notice {...noticeProps}>
      <TextButton
        title={buttonTitle}
        onPress={() => openSystemSettings(openPage)}
      />
    </Notice>
  );
};
