import { useEffect, useRef, useState } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { shareDoctorPdf } from '../../services/reports/reportSharing';
import { useAsyncAction } from '../useAsyncAction';

/** `run({period, today})` builds and shares the PDF. Unmounting cancels it. */
export const usePdfExport = renderTextImage => {
  const platform = usePlatform();
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef(null);

  const action = useAsyncAction(({ period, today }) => {
    controllerRef.current = new AbortController();
    setPercent(0);
    return shareDoctorPdf(platform, {
      period,
      today,
      renderTextImage,
      onProgress: fraction => setPercent(Math.floor(100 * fraction)),
      signal: controllerRef.current.signal,
    });
  }, 'The PDF couldn’t be made. Check that your phone has free space, then try again.');

  useEffect(() => () => controllerRef.current?.abort(), []);

  return { ...action, percent, cancel: () => controllerRef.current?.abort() };
};
