import { Text } from '../ui/Text';

export function FieldError({ message }: { message: string | undefined }) {
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="caption" color="red">
      {message}
    </Text>
  );
}
