import { ScrollView, StyleSheet, View } from 'react-native';
import { ScrollContent } from '../common/ScrollContent';

/** Swipeable `pages`, each of which scrolls. `pager` comes from `usePager`. */
export const OnboardingPager = ({ pages, pager }) => (
  <ScrollView
    testID="onboarding-pager"
    horizontal
    pagingEnabled
    showsHorizontalScrollIndicator={false}
    scrollEventThrottle={16}
    {...pager.scrollProps}
  >
    {pages.map((Page, index) => (
      <View
        key={index}
        aria-hidden={index !== pager.pageIndex}
        style={[styles.page, { width: pager.pageWidth }]}
      >
        <ScrollContent persistentScrollbar contentStyle={styles.content}>
          <Page isCurrent={index === pager.pageIndex} />
        </ScrollContent>
      </View>
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  page: { height: '100%' },
  content: { justifyContent: 'center' },
});
