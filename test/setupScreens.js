jest.mock('react-native-safe-area-context', () => {
  const insets = { top: 0, right: 0, bottom: 0, left: 0 };
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  const library = jest.requireActual('react-native-safe-area-context');
  const SafeAreaProvider = ({ children }) => (
    <library.SafeAreaProvider initialMetrics={{ insets, frame }}>
      {children}
    </library.SafeAreaProvider>
  );
  return {
    ...library,
    SafeAreaProvider,
    useSafeAreaInsets: () => insets,
    useSafeAreaFrame: () => frame,
  };
});
