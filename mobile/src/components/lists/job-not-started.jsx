import { View } from 'react-native';
import { Button, Notice } from '@/components/ui';

/** The `error` of `useAgreedJob`: `refused` goes before the server's reason, `unsure` if it gave none. */
export function JobNotStarted({ error, retry, dismiss, refused, unsure }) {
  return (
    <Notice
      tone="bad"
      action={
        <View className="flex-row flex-wrap gap-2">
          {!error.isRefusal && (
            <Button compact variant="secondary" label="Ask again" onPress={retry} />
          )}
          <Button compact variant="secondary" label="Dismiss" onPress={dismiss} />
        </View>
      }
    >
      {error.isRefusal ? `${refused} ${error.message}` : unsure}
    </Notice>
  );
}
