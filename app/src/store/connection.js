import { create } from 'zustand';

/** Online means that our server answers, which having a network does not promise. */
const useConnection = create(() => ({ online: true }));

export const useOnline = () => useConnection(connection => connection.online);

export const isOnline = () => useConnection.getState().online;

export function setOnline(online) {
  if (online !== isOnline()) useConnection.setState({ online });
}

/** Calls `listener(online)` on each change, until the function that it gives is called. */
export const onConnectionChange = listener => useConnection.subscribe(({ online }) => listener(online));
