import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useId, useState } from 'react';

/** Holds the state setter of the `{ [barId]: height }` object that ToastHost stays above. */
export const ToastClearanceContext = createContext(null);

/** Returns an onLayout handler that keeps toasts above a bottom bar while its screen is focused. */
export function useToastClearance() {
  const setBarHeights = useContext(ToastClearanceContext);
  const barId = useId();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setBarHeights((barHeights) => ({ ...barHeights, [barId]: height }));
    return () => setBarHeights(({ [barId]: removedHeight, ...barHeights }) => barHeights);
  }, [barId, height, isFocused, setBarHeights]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}
