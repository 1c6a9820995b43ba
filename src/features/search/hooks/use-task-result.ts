import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** The last result of `runTask`, which restarts when it changes and runs only on the open screen. */
export function useTaskResult<Result>(
  runTask: (signal: AbortSignal) => Promise<Result>,
): Result | undefined {
  const [result, setResult] = useState<Result>();
  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      void runTask(controller.signal).then((nextResult) => {
        if (!controller.signal.aborted) setResult(nextResult);
      });
      return () => controller.abort();
    }, [runTask]),
  );
  return result;
}
