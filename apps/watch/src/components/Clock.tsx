import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../src/components/AppText';
import { darkColors } from '../../../../src/theme/colors';
import { fonts, watchTypography } from '../../../../src/theme/typography';
import { useWatchRuntime } from '../runtime/WatchProvider';

const MINUTE_MS = 60_000;

/** Like the system's time text, it has no AM or PM. */
function formatTime(time: Date, uses24HourClock: boolean): string {
  const hours = uses24HourClock ? time.getHours() : time.getHours() % 12 || 12;
  return `${hours}:${String(time.getMinutes()).padStart(2, '0')}`;
}

export const Clock = memo(() => {
  const { deviceInfo, appLifecycle } = useWatchRuntime().services;
  const [time, setTime] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(
      () => setTime(new Date()),
      MINUTE_MS - (time.getTime() % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [time]);

  // Timers stop in the background.
  useEffect(
    () => appLifecycle.isForeground.subscribe(() => setTime(new Date())),
    [appLifecycle],
  );

  return (
    <AppText style={styles.clock}>
      {formatTime(time, deviceInfo.uses24HourClock)}
    </AppText>
  );
});

const styles = StyleSheet.create({
  clock: {
    ...watchTypography.secondary,
    fontFamily: fonts.medium,
    color: darkColors.textSecondary,
  },
});
