import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useServices } from '@/context/ServicesContext';
import type { AdPlacement } from '@/services/Services';

/** A later banner would move the content under the user's finger. */
const loadTimeoutMs = 3_000;

/** Shows the `AdSlot`'s banner. It takes no space while loading, or after a failure or timeout. */
export function AdBanner({ placement }: { placement: AdPlacement }): ReactNode {
  const { adSlot } = useServices();
  const [banner, setBanner] = useState<ReactElement | null>(null);

  useEffect(() => {
    let isExpired = false;
    const timer = setTimeout(() => (isExpired = true), loadTimeoutMs);
    adSlot.loadBanner(placement).then(
      (loadedBanner) => !isExpired && setBanner(loadedBanner),
      () => setBanner(null),
    );
    return () => {
      isExpired = true;
      clearTimeout(timer);
    };
  }, [adSlot, placement]);

  return <ErrorBoundary fallback={null}>{banner}</ErrorBoundary>;
}
