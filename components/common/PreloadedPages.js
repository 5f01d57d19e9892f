import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeferredFocus } from '../../hooks/useDeferredFocus';

const NO_KEYS = [];

/**
 * Shows `renderPage(activeKey)`. While the screen is focused, the other `pageKeys`
 * are mounted off screen in an interruptible render, so a switch only moves a page.
 * `pageKeys` must keep its identity between renders, and pages should be memoised.
 * `style` applies to both the container and the active page.
 */
export const PreloadedPages = ({ activeKey, pageKeys, renderPage, style }) => {
  const isFocused = useDeferredFocus();
  const preloadedKeys = useDeferredValue(isFocused ? pageKeys : NO_KEYS);
  // A constant order keeps React from moving a page's native views.
  const mountedKeys = [...new Set([activeKey, ...preloadedKeys])].sort();

  return (
    <View style={[styles.viewport, style]}>
      {mountedKeys.map(key => (
        <View
          key={key}
          aria-hidden={key !== activeKey}
          collapsable={false}
          style={key === activeKey ? style : styles.hiddenPage}
        >
          {renderPage(key)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  hiddenPage: {
    position: 'absolute',
    left: '-200%',
    width: '100%',
    height: '100%',
  },
});
