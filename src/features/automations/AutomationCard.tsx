import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { HStack, VStack } from '@/components/ui/Stack';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  describeAutomation,
  type DescriptionContext,
} from '@/domain/automations/describeAutomation';
import { formatCount } from '@/domain/text';
import { getDatePart, toLocalDate, type LocalDate } from '@/domain/time/localTime';
import { useRunCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import type { AutomationSummary } from '@/services/automations/automationQueries';
import { updateAutomation } from '@/services/automations/automations';
import { SIZES, SPACING } from '@/theme';

import { getAutomationIcon } from './automationIcons';
import { useAutomationMenu } from './useAutomationMenu';

const SWITCH_CLEARANCE = 60;

function Clause({ label, text }: { label: string; text: string }) {
  return (
    <HStack gap="sm" align="baseline">
      <Text variant="caption" color="textSecondary" style={styles.clauseLabel}>
        {label}
      </Text>
      <VStack isFlexible>
        <Text variant="tab" weight="regular" numberOfLines={4}>
          {text}
        </Text>
      </VStack>
    </HStack>
  );
}

function RunStatus({ lastRun, runCount, nextRunAt, problem }: AutomationSummary) {
  const { formatDay } = useFormatters();
  const formatInSentence = (date: LocalDate) =>
    formatDay(date, 'D MMM').replace(/^\D/, (letter) => letter.toLowerCase());
  const lastVerb = lastRun?.status === 'skipped' ? 'Skipped' : 'Ran';
  const details = [
    lastRun ? `${lastVerb} ${formatInSentence(toLocalDate(lastRun.firedAt))}` : 'Hasn’t run yet',
    runCount > 0 && formatCount(runCount, 'run'),
    nextRunAt && `Next ${formatInSentence(getDatePart(nextRunAt))}`,
  ];
  const restingIcon =
    runCount > 0 ? ({ icon: CircleCheck, color: 'green' } as const) : { icon: Clock };
  return (
    <>
      <Icon size={15} {...(problem ? { icon: CircleAlert, color: 'red' } : restingIcon)} />
      <VStack isFlexible>
        <Text variant="caption" color={problem ? 'red' : 'textSecondary'} numberOfLines={3}>
          {problem ?? details.filter(Boolean).join(' · ')}
        </Text>
      </VStack>
    </>
  );
}

export function AutomationCard({
  summary,
  context,
}: {
  summary: AutomationSummary;
  context: DescriptionContext;
}) {
  const { automation } = summary;
  const { id: automationId, name } = automation;
  const { navigate } = useNavigation();
  const runCommand = useRunCommand();
  const showMenu = useAutomationMenu();
  const { whenText, thenText } = describeAutomation(automation, context);

  return (
    <RowGroup>
      <View>
        <Touchable onPress={() => navigate('AutomationEdit', { automationId })} style={styles.body}>
          <HStack gap="md" style={styles.title}>
            <IconTile {...getAutomationIcon(automation.actions)} />
            <VStack isFlexible>
              <Text variant="heading" numberOfLines={2}>
                {name}
              </Text>
            </VStack>
          </HStack>
          <Clause label="When" text={whenText} />
          <Clause label="Then" text={thenText} />
        </Touchable>
        <View style={styles.switch}>
          <Switch
            label={name}
            value={automation.enabled}
            onChange={(enabled) =>
              runCommand((tx) => updateAutomation(tx, automationId, { enabled }))
            }
          />
        </View>
      </View>
      <HStack style={styles.footer}>
        <Touchable
          onPress={() => navigate('AutomationRuns', { automationId })}
          style={styles.status}
        >
          <RunStatus {...summary} />
        </Touchable>
        <IconButton
          icon={Ellipsis}
          size={20}
          label={`More actions for ${name}`}
          onPress={() => showMenu(automation)}
        />
      </HStack>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.xxs, padding: SPACING.lg, paddingBottom: SPACING.md },
  title: { paddingRight: SWITCH_CLEARANCE, paddingBottom: SPACING.sm },
  clauseLabel: { minWidth: SIZES.iconTile + SPACING.xs },
  switch: { position: 'absolute', top: SPACING.md, right: SPACING.xs },
  footer: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  status: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
