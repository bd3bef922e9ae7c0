import { useEffect, useState } from 'react';

interface Countdown {
  remainingSec: number;
  restartCountdown: () => void;
}

/** Reads the clock on each tick, because timers are suspended while the user is in the mail app. */
export function useCountdown(durationSec: number): Countdown {
  const [startMs, setStartMs] = useState(Date.now);
  const [remainingSec, setRemainingSec] = useState(durationSec);

  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSec = Math.round((Date.now() - startMs) / 1000);
      setRemainingSec(Math.max(0, durationSec - elapsedSec));
    }, 1000);
    return () => clearInterval(timer);
  }, [durationSec, startMs]);

  function restartCountdown(): void {
    setStartMs(Date.now());
    setRemainingSec(durationSec);
  }

  return { remainingSec, restartCountdown };
}
