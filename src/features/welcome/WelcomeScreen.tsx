import { useIsFocused, useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Wallet from 'lucide-react-native/icons/wallet';
import Workflow from 'lucide-react-native/icons/workflow';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Mark } from '@/components/ui/Mark';
import { ScreenFooter } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useRunCommand } from '@/hooks/useCommand';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { useSession } from '@/hooks/useSession';
import { completeWelcome } from '@/services/firstLaunch';
import { SPACING } from '@/theme';

const HIGHLIGHTS = [
  {
    icon: CalendarCheck,
    color: 'indigo',
    title: 'One calendar',
    hint: 'Tasks, habits, reminders and diary',
  },
  {
    icon: Wallet,
    color: 'cyan',
    title: 'Clear finances',
    hint: 'Accounts, budgets and investments',
  },
  {
    icon: Workflow,
    color: 'amber',
    title: 'Less to remember',
    hint: 'Automations handle the routine',
  },
] as const;

export function WelcomeScreen() {
  const { navigate } = useNavigation();
  const runCommand = useRunCommand();
  const isCompact = useIsCompactWindow();
  const isFocused = useIsFocused();
  const isSignedIn = useSession() !== null;
  // Waiting for the focus lets the sign-in screens close themselves first.
  useEffect(() => {
    if (isSignedIn && isFocused) void runCommand(completeWelcome);
  }, [isSignedIn, isFocused, runCommand]);

  return (
    <VStack isFlexible style={{ paddingTop: useSafeAreaInsets().top }}>
      <ScrollView contentContainerStyle={styles.content}>
        <HStack justify="flex-end">
          <TextButton
            label="Skip"
            color="textSecondary"
            variant="rowTitle"
            onPress={() => runCommand(completeWelcome)}
          />
        </HStack>
        <VStack gap={isCompact ? 'xl' : 'xxl'}>
          <Mark size={isCompact ? 72 : 112} />
          <VStack gap="sm">
            <Text role="heading" variant={isCompact ? 'title' : 'display'}>
              Your days and your money, together
            </Text>
            <Text color="textSecondary">Tessera works offline. No account needed.</Text>
          </VStack>
          <VStack gap={isCompact ? 'lg' : 'xl'}>
            {HIGHLIGHTS.map(({ icon, color, title, hint }) => (
              <HStack key={title} gap="md">
                <IconTile icon={icon} color={color} size={44} />
                <VStack isFlexible>
                  <Text variant="rowTitle">{title}</Text>
                  <Text variant="caption" color="textSecondary">
                    {hint}
                  </Text>
                </VStack>
              </HStack>
            ))}
          </VStack>
        </VStack>
      </ScrollView>
      <ScreenFooter>
        <VStack gap="md" isFlexible>
          <Button label="Get started" onPress={() => navigate('WelcomeSetup')} />
          <HStack gap="md">
            <Button
              label="Sign in"
              variant="secondary"
              isFlexible={!isCompact}
              onPress={() => navigate('SignIn')}
            />
            <Button
              label="Restore a backup"
              variant="secondary"
              isFlexible
              onPress={() => navigate('RestoreBackup')}
            />
          </HStack>
        </VStack>
      </ScreenFooter>
    </VStack>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
