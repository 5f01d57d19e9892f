import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

// Wider than any element, so that a narrow phone does not constrain one.
const STAGE_WIDTH = 1200;

const CaptureJob = ({ job: { element, onReady } }) => {
  const viewRef = useRef(null);
  return (
    <View
      ref={viewRef}
      testID="capture-job"
      collapsable={false}
      onLayout={({ nativeEvent: { layout } }) =>
        onReady({
          view: viewRef.current,
          width: layout.width,
          height: layout.height,
        })
      }
    >
      {element}
    </View>
  );
};

/** Mounts the `jobs` of `useCaptureQueue` behind `children`, which must be opaque. */
export const CaptureStage = ({ jobs, children }) => (
  <View style={styles.container}>
    <View aria-hidden style={styles.stage}>
      {jobs.map(job => (
        <CaptureJob key={job.id} job={job} />
      ))}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  stage: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: STAGE_WIDTH,
    flexDirection: 'row',
    alignItems: 'flex-start',
  },
});
