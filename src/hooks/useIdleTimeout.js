import {useEffect, useEffectEvent, useState} from 'react';

const MAX_COUNTDOWN_SECONDS = 10;

/**
 * Calls onTimeout after timeoutSeconds without a touch. Spread `touchProps` on
 * the View that contains the screen, and `countdownProps` on a CountdownNotice.
 * A change of resetKey restarts the timer; a null timeout stops it.
 */
export function useIdleTimeout(timeoutSeconds, onTimeout, resetKey) {
  const [remainingSeconds, setRemainingSeconds] = useState(null);
  const [activity] = useState({idleSeconds: 0});
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    activity.idleSeconds = 0;
    if (timeoutSeconds === null) {
      return;
    }
    const countdownSeconds = Math.min(
      MAX_COUNTDOWN_SECONDS,
      timeoutSeconds / 2,
    );
    const timer = setInterval(() => {
      const seconds = timeoutSeconds - ++activity.idleSeconds;
      if (seconds <= 0) {
        activity.idleSeconds = 0;
        handleTimeout();
      }
      setRemainingSeconds(
        seconds > 0 && seconds <= countdownSeconds ? seconds : null,
      );
    }, 1000);
    return () => {
      clearInterval(timer);
      setRemainingSeconds(null);
    };
  }, [activity, timeoutSeconds, resetKey]);

  function recordTouch() {
    activity.idleSeconds = 0;
    // The touch continues to the control beneath.
    return false;
  }

  function dismissCountdown() {
    recordTouch();
    setRemainingSeconds(null);
  }

  return {
    countdownProps: {remainingSeconds, onDismiss: dismissCountdown},
    touchProps: {onStartShouldSetResponderCapture: recordTouch},
  };
}
