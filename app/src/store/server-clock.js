import { create } from 'zustand';

/** The app tells time by the server, so that a wrong phone clock never opens or shuts a Join button. */
export const useServerClock = create(() => ({ offsetMs: 0 }));

export const serverNow = () => Date.now() + useServerClock.getState().offsetMs;

export const setServerTime = instant => useServerClock.setState({ offsetMs: new Date(instant) - Date.now() });
