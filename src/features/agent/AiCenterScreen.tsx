import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

import { Chat } from './Chat';

export function AiCenterScreen() {
  const { navigate } = useNavigation();
  const { api } = useServices();
  const user = useSession();
  if (user) return <Chat />;

  return (
    <ScrollContent>
      {api.hasServer ? (
        <EmptyState
          icon={Sparkles}
          title="Sign in to use AI Center"
          hint="Add an expense, set a reminder or check a budget just by asking. Nothing is saved until you confirm it."
          action={{ label: 'Sign in', icon: LogIn, onPress: () => navigate('SignIn') }}
        />
      ) : (
        <EmptyState
          icon={CloudOff}
          color="textSecondary"
          title="AI Center isn’t available"
          hint="This version of Tessera isn’t connected to a server. Your plans and money work as usual on this phone."
        />
      )}
    </ScrollContent>
  );
}
