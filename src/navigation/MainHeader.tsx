import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';

export function MainHeader({ title }: { title: ReactNode }) {
  const { navigate } = useNavigation();
  return (
    <Header
      title={title}
      leading={<IconButton icon={Settings} label="Settings" onPress={() => navigate('Settings')} />}
      trailing={<IconButton icon={Search} label="Search" onPress={() => navigate('Search')} />}
    />
  );
}
