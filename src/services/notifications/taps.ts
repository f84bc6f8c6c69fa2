type Listener = (id: string) => void;

/** Passes taps on, and holds the latest while nothing listens. */
export function createTaps() {
  const listeners = new Set<Listener>();
  let held: string | undefined;

  function report(id: string) {
    held = listeners.size === 0 ? id : undefined;
    listeners.forEach(listener => listener(id));
  }

  function listen(listener: Listener): () => void {
    listeners.add(listener);
    if (held !== undefined) {
      report(held);
    }
    return () => void listeners.delete(listener);
  }

  return { report, listen };
}
