import { useEffect } from 'react';
import { useAccountSync } from '@api/services/account';
import { keepSocketOpen } from '@api/socket';

/** What runs behind the screens for as long as someone is signed in. */
export function AccountServices() {
  useAccountSync();
  useEffect(keepSocketOpen, []);
  return null;
}
