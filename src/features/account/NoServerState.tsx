import CloudOff from 'lucide-react-native/icons/cloud-off';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/Screen';

export function NoServerState() {
  return (
    <ScrollContent>
      <EmptyState
        icon={CloudOff}
        color="textSecondary"
        title="Accounts aren’t available"
        hint="This version of Tessera isn’t connected to a server, so it has no sync or AI Center. Everything else works on this phone."
      />
    </ScrollContent>
  );
}
