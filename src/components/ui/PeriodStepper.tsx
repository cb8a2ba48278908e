import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { IconButton } from './IconButton';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';

type Props = {
  title: string;
  /** Completes the button labels, as in "Previous month". */
  unitName: string;
  onStep(direction: 1 | -1): void;
  onPressTitle?(): void;
};

export function PeriodStepper({ title, unitName, onStep, onPressTitle }: Props) {
  return (
    <HStack>
      <IconButton icon={ChevronLeft} label={`Previous ${unitName}`} onPress={() => onStep(-1)} />
      <VStack isFlexible>
        {onPressTitle ? (
          <TextButton label={title} variant="heading" color="text" onPress={onPressTitle} />
        ) : (
          <Text variant="heading" align="center" aria-live="polite">
            {title}
          </Text>
        )}
      </VStack>
      <IconButton icon={ChevronRight} label={`Next ${unitName}`} onPress={() => onStep(1)} />
    </HStack>
  );
}
