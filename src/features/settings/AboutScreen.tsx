import Constants from 'expo-constants';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Mark } from '@/components/ui/Mark';
import { ScrollContent, StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionHeader';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const PRIVACY_STATEMENTS = [
  {
    icon: Smartphone,
    color: 'green',
    title: 'Signed out: nothing',
    text: 'Tessera keeps your data on this phone. Your phone’s own backup may include it.',
  },
  {
    icon: RefreshCw,
    color: 'cyan',
    title: 'With sync on: your records',
    text: 'Your email and everything you enter go to the Tessera server, encrypted in transit. They aren’t end-to-end encrypted.',
  },
  {
    icon: Sparkles,
    color: 'indigo',
    title: 'In AI Center: your message',
    text: 'It’s sent with your local time and the names of your accounts, categories, projects, habits and open tasks. The server stores none of it.',
  },
  {
    icon: Share,
    color: 'orange',
    title: 'When you export: one file',
    text: 'It holds every record, unencrypted, and goes only where you send it.',
  },
  {
    icon: EyeOff,
    color: 'pink',
    title: 'No tracking',
    text: 'There are no ads, analytics or third-party services.',
  },
] as const;

export function AboutScreen() {
  return (
    <StackScreen title="About">
      <ScrollContent>
        <VStack gap="md" align="center">
          <Mark size={72} />
          <VStack align="center">
            <Text variant="title">Tessera</Text>
            <Text variant="caption" color="textSecondary">
              Version {Constants.expoConfig?.version}
            </Text>
          </VStack>
        </VStack>
        <Section title="What leaves your phone">
          <Card>
            <VStack gap="lg">
              {PRIVACY_STATEMENTS.map(({ icon, color, title, text }) => (
                <HStack key={title} gap="md" align="flex-start">
                  <IconTile icon={icon} color={color} />
                  <VStack gap="xxs" isFlexible>
                    <Text variant="rowTitle">{title}</Text>
                    <Text variant="caption" color="textSecondary">
                      {text}
                    </Text>
                  </VStack>
                </HStack>
              ))}
            </VStack>
          </Card>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
