import {useEffect, useState} from 'react';

/** Returns epoch milliseconds, updated each time a multiple of resolutionMs passes. */
export function useCurrentTime(resolutionMs, getTime = Date.now) {
  const [currentTime, setCurrentTime] = useState(getTime);
  useEffect(() => {
    // Polling, unlike one long timer, also follows changes to the clock.
    const timer = setInterval(
      () => {
        const time = getTime();
        const getStep = value => Math.floor(value / resolutionMs);
        setCurrentTime(previous =>
          getStep(previous) === getStep(time) ? previous : time,
        );
      },
      Math.min(resolutionMs / 4, 1000),
    );
    return () => clearInterval(timer);
  }, [resolutionMs, getTime]);
  return currentTime;
}
