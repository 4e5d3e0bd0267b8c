import { View } from 'react-native';
import { CopyBox, Text } from '@/components/ui';
import { useTimeZone } from '@/stores/session';
import { formatDateTime } from '@/utils/dates';

/** An invite or reset code, with the button on the sign-in screen under which it is entered. */
export function OneTimeCode({ name, code, expiresAt, usesLeft = 1, enteredUnder }) {
  const until = formatDateTime(expiresAt, useTimeZone());
  const uses = usesLeft === 1 ? 'once' : `for ${usesLeft} people`;
  return (
    <View className="gap-3">
      <CopyBox large name={name} text={code} />
      <Text variant="detail" tone="quiet">
        {`Send it to them yourself. They enter it under “${enteredUnder}” on the sign-in screen. It works ${uses}, until ${until}.`}
      </Text>
    </View>
  );
}
