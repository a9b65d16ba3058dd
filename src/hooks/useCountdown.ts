import { useEffect, useState } from 'react';

/** Returns the whole seconds left until `deadline`, in milliseconds since the Unix epoch. Stops at 0. */
export function useCountdown(deadline: number): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    setCurrentTime(Date.now());
    const timer = setInterval(() => {
      setCurrentTime(Date.now());
      if (Date.now() >= deadline) {
        clearInterval(timer);
      }
    }, 1000);
    return () => clearInterval(timer);
  }, [deadline]);

  return Math.max(0, Math.ceil((deadline - currentTime) / 1000));
}
