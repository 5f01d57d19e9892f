import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getElapsedSeconds } from '../../services/visit/sessionService';
import { MS_PER_SECOND } from '../../utils/dates';
import { formatDuration, formatTimer } from '../../utils/format';
import { AppText } from '../common/AppText';

/** Holds the ticking state itself, so that a tick re-renders this text only. */
export const TimerText = ({ session }) => {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timerId;
    const scheduleTick = () => {
      const fractionMs =
        Math.abs(Date.now() - session.startedAt) % MS_PER_SECOND;
      timerId = setTimeout(() => {
        setNow(Date.now());
        scheduleTick();
      }, MS_PER_SECOND - fractionMs);
    };
    scheduleTick();
    return () => clearTimeout(timerId);
  }, [session.startedAt]);

  const elapsedSeconds = getElapsedSeconds(session, now);
  return (
    <AppText
      variant="display"
      align="center"
      role="timer"
      aria-label={`Sitting for ${formatDuration(elapsedSeconds)}`}
      maxFontSizeMultiplier={1.2}
      style={styles.text}
    >
      {formatTimer(elapsedSeconds)}
    </AppText>
  );
};

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });
