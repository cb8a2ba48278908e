import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';

import { FieldError } from './FieldError';
import { Icon } from '../ui/Icon';
import { HStack } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = { isSaved: boolean; isBlank: boolean; error: string | undefined };

export function SaveStatus({ isSaved, isBlank, error }: Props) {
  if (error !== undefined) return <FieldError message={error} />;
  const progressLabel = isSaved ? 'Saved' : 'Saving';
  return (
    <HStack gap="xs">
      {!isBlank && <Icon icon={isSaved ? Check : Ellipsis} size={14} />}
      <Text variant="caption" color="textSecondary">
        {isBlank ? 'Saves as you write' : progressLabel}
      </Text>
    </HStack>
  );
}
