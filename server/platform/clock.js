/** The server's one source of time. Only the demo ever sets `offsetMs`. */
export function createClock(offsetMs = 0) {
  return {
    offsetMs,
    now() {
      return new Date(Date.now() + this.offsetMs);
    },
  };
}
