import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Wraps a store command: `const [run, isRunning] = useCommand(syncNow)`.
 * `run(payload)` resolves to the command's `{ value, errorCode }`.
 */
export function useCommand(createCommand) {
  const dispatch = useDispatch();
  const [runningCount, setRunningCount] = useState(0);

  const runCommand = useCallback(
    async (payload) => {
      setRunningCount((count) => count + 1);
      const result = await dispatch(createCommand(payload));
      setRunningCount((count) => count - 1);
      return result;
    },
    [createCommand, dispatch],
  );

  return [runCommand, runningCount > 0];
}
