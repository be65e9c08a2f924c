import { useEffect, useEffectEvent, useState } from 'react';

const REPEAT_INTERVAL_MS = 150;

interface HoldHandlers {
  onLongPress(): void;
  onPressOut(): void;
}

/** Returns the Pressable props that call `action` from the start of a long press until its end. */
export function useHoldRepeat(action: () => void, isDisabled: boolean): HoldHandlers {
  const [isHeld, setIsHeld] = useState(false);
  // A button that is disabled under the finger must not resume when it is enabled again.
  if (isHeld && isDisabled) {
    setIsHeld(false);
  }
  const runAction = useEffectEvent(action);
  useEffect(() => {
    const timer = isHeld ? setInterval(() => runAction(), REPEAT_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [isHeld]);
  return {
    onLongPress: () => {
      action();
      setIsHeld(true);
    },
    onPressOut: () => setIsHeld(false),
  };
}
