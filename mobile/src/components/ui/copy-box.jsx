import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { Text } from './text';

const CONFIRMATION_MS = 2000;

/** Text to pass on exactly. `name` completes "Copy …"; `large` suits a code that is read aloud. */
export function CopyBox({ name, text, large = false }) {
  const [copied, setCopied] = useState(false);

  useEffect(() => {
    if (!copied) return undefined;
    const timer = setTimeout(() => setCopied(false), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [copied]);

  return (
    <View className="gap-2">
      <View className="rounded-card border border-line bg-page p-3">
        <Text
          selectable
          testID={name}
          variant={large ? 'code-large' : 'code'}
          className={large ? 'py-1 text-center' : undefined}
        >
          {text}
        </Text>
      </View>
      <Button
        compact
        variant="secondary"
        icon={copied ? 'check' : 'content-copy'}
        label={copied ? 'Copied' : `Copy ${name}`}
        onPress={async () => setCopied(await setStringAsync(text))}
      />
    </View>
  );
}
