import { ThemeScope } from '@/theme';
import { ErrorState } from './states';

/** expo-router shows this in place of a screen that threw while drawing. */
export function ErrorBoundary({ error, retry }) {
  return (
    <ThemeScope className="flex-1 justify-center bg-page">
      <ErrorState title="Something went wrong" error={error} onRetry={retry} />
    </ThemeScope>
  );
}
