import type { Clock } from '../../src/core/input/clock';

const START_TIME = Date.UTC(2030, 0, 1);

interface Timer {
  dueTime: number;
  callback: () => void;
}

export interface VirtualClock extends Clock {
  /** Runs the timers that become due, in order. */
  advanceTime(durationMs: number): void;
  /** Runs no timer, like a blocked JavaScript thread. The next `advanceTime` runs the overdue ones. */
  stallTimers(durationMs: number): void;
}

export function createVirtualClock(): VirtualClock {
  const timers = new Set<Timer>();
  let time = START_TIME;

  function findDueTimer(endTime: number): Timer | undefined {
    return [...timers]
      .filter(timer => timer.dueTime <= endTime)
      .sort((first, second) => first.dueTime - second.dueTime)[0];
  }

  return {
    getTime: () => time,
    startTimer(callback, delayMs) {
      const timer = { dueTime: time + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceTime(durationMs) {
      const endTime = time + durationMs;
      for (
        let timer = findDueTimer(endTime);
        timer;
        timer = findDueTimer(endTime)
      ) {
        timers.delete(timer);
        time = Math.max(time, timer.dueTime);
        timer.callback();
      }
      time = endTime;
    },
    stallTimers(durationMs) {
      time += durationMs;
    },
  };
}
