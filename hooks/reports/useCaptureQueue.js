import { useCallback, useRef, useState } from 'react';
import { usePlatform } from '../../context/PlatformContext';

const waitForFrame = () =>
  new Promise(resolve => requestAnimationFrame(resolve));

/**
 * Turns elements into images. Give `jobs` to a `CaptureStage`. `captureElement`
 * takes the options of `viewCapture.captureView`, and resolves to `base64` with
 * the element's `width` and `height` in points.
 */
export const useCaptureQueue = () => {
  const { viewCapture } = usePlatform();
  const [jobs, setJobs] = useState([]);
  const lastIdRef = useRef(0);

  const captureElement = useCallback(
    async (element, options) => {
      const id = ++lastIdRef.current;
      try {
        const { view, width, height } = await new Promise(onReady =>
          setJobs(currentJobs => [...currentJobs, { id, element, onReady }]),
        );
        // A layout event can arrive before the native view is mounted and drawn.
        await waitForFrame();
        await waitForFrame();
        return {
          base64: await viewCapture.captureView(view, options),
          width,
          height,
        };
      } finally {
        setJobs(currentJobs => currentJobs.filter(job => job.id !== id));
      }
    },
    [viewCapture],
  );

  return { jobs, captureElement };
};
