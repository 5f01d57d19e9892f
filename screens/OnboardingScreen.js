import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/common/Button';
import { OnboardingPager } from '../components/onboarding/OnboardingPager';
import { PageDots } from '../components/onboarding/PageDots';
import { ONBOARDING_PAGES } from '../components/onboarding/pages';
import { usePager } from '../hooks/onboarding/usePager';
import { useChangeSettings } from '../hooks/useSettings';
import { colors, spacing } from '../theme';

const PAGE_COUNT = ONBOARDING_PAGES.length;

export const OnboardingScreen = () => {
  const insets = useSafeAreaInsets();
  const changeSettings = useChangeSettings();
  const pager = usePager(PAGE_COUNT);
  const { pageIndex, showPage } = pager;
  const isLastPage = pageIndex === PAGE_COUNT - 1;

  const handleNext = () =>
    isLastPage
      ? changeSettings({ onboardingDone: true })
      : showPage(pageIndex + 1);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <OnboardingPager pages={ONBOARDING_PAGES} pager={pager} />
      <View style={styles.footer}>
        <PageDots pageIndex={pageIndex} pageCount={PAGE_COUNT} />
        <View style={styles.buttons}>
          {pageIndex > 0 && (
            <Button
              title="Back"
              variant="secondary"
              onPress={() => showPage(pageIndex - 1)}
            />
          )}
          <Button
            title={isLastPage ? 'Get started' : 'Next'}
            onPress={handleNext}
            style={styles.nextButton}
          />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  buttons: { flexDirection: 'row', gap: spacing.md },
  nextButton: { flex: 1 },
});
