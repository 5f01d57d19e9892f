import { useNavigation } from '@react-navigation/native';
import { usePlatform } from '../../context/PlatformContext';
import { LinkRow } from '../common/LinkRow';
import { ExternalLinkRow } from './ExternalLinkRow';
import { SettingsSection } from './SettingsSection';

const PAGES = [
  { route: 'Privacy', title: 'Privacy', icon: 'shield-lock-outline' },
  { route: 'Disclaimer', title: 'Medical disclaimer', icon: 'stethoscope' },
  { route: 'Sources', title: 'Sources and credits', icon: 'book-open-outline' },
];

const CREDITS =
  'Toilet locations © OpenStreetMap contributors\nTypeface: DM Sans';

export const AboutSection = () => {
  const navigation = useNavigation();
  const { appVersion, supportEmail, termsUrl } = usePlatform().config;
  const subject = encodeURIComponent(`Twoply ${appVersion}`);

  return (
    <SettingsSection
      title="About"
      footnote={`Twoply ${appVersion}\n${CREDITS}`}
    >
      {PAGES.map(({ route, ...rowProps }) => (
        <LinkRow
          key={route}
          onPress={() => navigation.navigate(route)}
          {...rowProps}
        />
      ))}
      {termsUrl && (
        <ExternalLinkRow
          icon="file-document-outline"
          title="Terms of use"
          url={termsUrl}
        />
      )}
      {supportEmail && (
        <ExternalLinkRow
          icon="email-outline"
          title="Contact support"
          description={supportEmail}
          url={`mailto:${supportEmail}?subject=${subject}`}
          failureMessage={`No mail app opened. Write to ${supportEmail}.`}
        />
      )}
    </SettingsSection>
  );
};
