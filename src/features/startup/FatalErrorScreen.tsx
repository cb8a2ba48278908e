import { ErrorState } from '@/components/ui/EmptyState';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { RootSurface } from './RootSurface';

type Props = { title?: string; hint?: string; onRetry(): void };

/** Uses the system's theme, because the stored settings may be unreadable. */
export function FatalErrorScreen({ title = 'Something went wrong', hint, onRetry }: Props) {
  return (
    <ThemeProvider>
      <RootSurface>
        <ErrorState title={title} hint={hint} onRetry={onRetry} />
      </RootSurface>
    </ThemeProvider>
  );
}
