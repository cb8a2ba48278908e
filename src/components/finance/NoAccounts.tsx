import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';

import { EmptyState } from '../ui/EmptyState';

export function NoAccounts({ hint }: { hint: string }) {
  const navigation = useNavigation();
  const action = { label: 'Add account', onPress: () => navigation.navigate('AccountEdit', {}) };
  return (
    <EmptyState icon={Wallet} color="cyan" title="No accounts yet" hint={hint} action={action} />
  );
}
