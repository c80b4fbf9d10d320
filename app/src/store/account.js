import { create } from 'zustand';

/**
 * `lapsed` means that the server no longer accepts this sign-in.
 * The app then returns to Sign in, though not before a live call has ended.
 */
export const useAccount = create(() => ({ provider: null, storage: null, lapsed: false, inCall: false }));

export const isSignedIn = ({ provider, lapsed, inCall }) => provider !== null && (!lapsed || inCall);

/** The signed-in provider. */
export const useProvider = () => useAccount(account => account.provider);
