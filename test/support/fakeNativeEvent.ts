/** The event API of a native module that has one event. */
export function createFakeNativeEvent() {
  const listeners = new Set();
  return {
    listeners,
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
  };
}
