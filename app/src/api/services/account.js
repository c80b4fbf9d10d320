import { useEffect } from 'react';
import { api } from '../client';
import { useAction, useRemote } from '../queries';
import { enterAccount, keepProvider, signOut } from '../sign-in';
import { publicApi } from '../transport';

export const useSignIn = () =>
  useAction(request => publicApi.post('/auth/login', request).then(enterAccount));

export const useSignUp = () =>
  useAction(request => publicApi.post('/auth/register', request).then(enterAccount));

export const useResetRequest = () => useAction(request => publicApi.post('/auth/reset', request));

export const useResetConfirmation = () =>
  useAction(request => publicApi.post('/auth/reset/confirm', request));

export const useProfileChange = () => useAction(change => api.post('/me', change).then(keepProvider), ['me']);

export const useLicenceSubmission = () =>
  useAction(licence => api.post('/me/licence', licence).then(keepProvider), ['me']);

export const usePasswordChange = () => useAction(change => api.post('/me/password', change));

/** The server has then ended every sign-in; this wipes the device too. */
export const useDeletionRequest = () =>
  useAction(request => api.post('/deletion-requests', request).then(signOut));

/** Keeps the stored provider in step with the server's. */
export function useAccountSync() {
  const query = useRemote('/me');
  useEffect(() => {
    if (query.data) keepProvider(query.data);
  }, [query.data]);
  return query;
}
