import { useNavigation } from '@react-navigation/native';
import Workflow from 'lucide-react-native/icons/workflow';
import { View } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { QueryView } from '@/components/ui/QueryView';
import { VStack } from '@/components/ui/Stack';
import { TextButton } from '@/components/ui/TextButton';
import { useLocalNow } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDescriptionContext } from '@/hooks/useDescriptionContext';
import { useOpenTab } from '@/hooks/useOpenTab';
import { listAutomationSummaries } from '@/services/automations/automationQueries';
import { SPACING } from '@/theme';

import { AutomationCard } from './AutomationCard';

export function AutomationsScreen() {
  const { navigate } = useNavigation();
  const { openAutomationTab } = useOpenTab();
  const now = useLocalNow();
  const context = useDescriptionContext();
  const query = useDatabaseQuery({
    key: ['automationSummaries', now],
    topics: ['automation', 'automation_run', 'category'],
    keepsPreviousData: true,
    read: (db) => listAutomationSummaries(db, now),
  });
  const addAutomation = () => navigate('AutomationEdit', {});

  return (
    <VStack isFlexible>
      <QueryView query={query}>
        {(summaries) =>
          context && (
            <CardList
              items={summaries}
              getKey={({ automation }) => automation.id}
              renderItem={(summary) => <AutomationCard summary={summary} context={context} />}
              header={<View style={{ height: SPACING.lg }} />}
              empty={
                <EmptyState
                  icon={Workflow}
                  color="amber"
                  title="No automations yet"
                  hint="Let Tessera handle the routine."
                  action={{ label: 'Add automation', onPress: addAutomation }}
                >
                  <TextButton
                    label="Start from a template"
                    variant="rowTitle"
                    onPress={() => openAutomationTab('Templates')}
                  />
                </EmptyState>
              }
            />
          )
        }
      </QueryView>
      <Fab label="New automation" onPress={addAutomation} />
    </VStack>
  );
}
