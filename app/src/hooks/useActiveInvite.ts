import { useEffect, useState } from 'react';

import { getServerNow } from '@/api/serverClock';

import { useHousehold } from './useAccount';

interface ActiveInvite {
  code: string;
  expiresAt: string;
  /** By the phone's calendar. Otherwise it expires tomorrow. */
  expiresToday: boolean;
}

const clockIntervalMs = 60_000;

/** Returns the household's invite, or null when it has none or its code has expired. */
export function useActiveInvite(): ActiveInvite | null {
  const { inviteCode, inviteExpiresAt } = useHousehold();
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const timer = setInterval(() => setNow(getServerNow()), clockIntervalMs);
    return () => clearInterval(timer);
  }, []);

  if (!inviteCode || !inviteExpiresAt) return null;
  const expiry = new Date(inviteExpiresAt);
  if (expiry <= now) return null;
  const expiresToday = expiry.toDateString() === now.toDateString();
  return { code: inviteCode, expiresAt: inviteExpiresAt, expiresToday };
}
