import { useEffect, useState } from 'react';

/** Counts down from mounting. It reads the clock, because timers stop in the background. */
export function useCountdown(durationSeconds) {
  const [startMs, setStartMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startMs);
  const remainingSeconds = Math.max(0, durationSeconds - Math.floor((nowMs - startMs) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  function restartCountdown() {
    const restartMs = Date.now();
    setStartMs(restartMs);
    setNowMs(restartMs);
  }

  return { remainingSeconds, restartCountdown };
}
