export function createListenerSet() {
  const listeners = new Set();
  return {
    /** Returns the function that removes `listener`. */
    add(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      listeners.forEach((listener) => listener(value));
    },
  };
}
