/** The event API of a native module that has one event. */
export function createNativeEventMock() {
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
