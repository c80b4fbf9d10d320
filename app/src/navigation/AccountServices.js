import { useEffect } from 'react';
import { keepDelivering } from '@api/outbox';
import { useAccountSync } from '@api/services/account';
import { useDraftSending } from '@api/services/prescription-drafts';
import { keepSocketOpen } from '@api/socket';
import { useOfflineCopies } from '@hooks/useOfflineCopies';
import { useSessionReminders } from '@hooks/useSessionReminders';
import { useProvider } from '@store/account';
import { watchIdleness } from '@store/lock';
import { declineQuestion } from '@store/overlays';
import { isPractising } from '#rules/accounts/licence.js';

function OfflineCopies() {
  useOfflineCopies();
  return null;
}

/** What runs behind the screens for as long as someone is signed in. */
export function AccountServices() {
  useAccountSync();
  useSessionReminders();
  useDraftSending();
  useEffect(keepSocketOpen, []);
  useEffect(keepDelivering, []);
  useEffect(watchIdleness, []);
  // A question that was put to this account must not be left for whoever comes next.
  useEffect(() => declineQuestion, []);
  const provider = useProvider();
  return isPractising(provider) && <OfflineCopies />;
}
