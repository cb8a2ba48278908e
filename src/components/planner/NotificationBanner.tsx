import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect } from 'react';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useServices';
import { areNotificationsRefused, enableNotifications } from '@/services/notifications/permission';

import { Banner } from '../ui/Banner';

export function useAreNotificationsRefused(): boolean {
  const services = useServices();
  const { data, refetch } = useDatabaseQuery({
    key: ['areNotificationsRefused'],
    topics: ['device_value'],
    read: () => areNotificationsRefused(services),
  });
  // The permission changes in the system settings, without a commit.
  useEffect(() => {
    void refetch();
    return services.adapters.appLifecycle.subscribe(() => void refetch());
  }, [services, refetch]);
  return data ?? false;
}

export function NotificationBanner() {
  const services = useServices();
  return (
    <Banner
      icon={BellOff}
      title="Notifications are off"
      message="Reminders still show in your calendar."
      action={{ label: 'Turn on', onPress: () => enableNotifications(services) }}
    />
  );
}
