interface CancellableTask extends Promise<unknown> {
  cancel(): unknown;
}

/** Cancels `task` after `timeoutMs` without progress. Call the returned function on progress. */
export function cancelWhenIdle(task: CancellableTask, timeoutMs: number): () => void {
  const startTimer = () => setTimeout(() => task.cancel(), timeoutMs);
  let timer = startTimer();
  const stopTimer = () => clearTimeout(timer);
  task.then(stopTimer, stopTimer);

  return () => {
    stopTimer();
    timer = startTimer();
  };
}
