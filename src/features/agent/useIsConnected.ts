import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/useServices';

export function useIsConnected(): boolean {
  const { connectivity } = useAdapters();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => {
    void connectivity.isConnected().then(setIsConnected);
    return connectivity.subscribe(setIsConnected);
  }, [connectivity]);
  return isConnected;
}
