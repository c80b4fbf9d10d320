import { useEffect } from 'react';
import { useAccountSync } from '@api/services/account';
import { keepSocketOpen } from '@api/socket';
import { useSessionReminders } from '@hooks/useSessionReminders';

/** What runs behind the screens for as long as someone is signed in. */
export function AccountServices() {
  useAccountSync();
  useSessionReminders();
  useEffect(keepSocketOpen, []);
  return null;
}
