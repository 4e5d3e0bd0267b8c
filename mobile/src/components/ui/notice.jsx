import { View } from 'react-native';
import { useConnection } from '@/stores/connection';
import { classes, TONES } from '@/theme';
import { Icon } from './icon';
import { Text } from './text';

const ICONS = {
  accent: 'information-outline',
  quiet: 'information-outline',
  good: 'check-circle-outline',
  caution: 'alert-outline',
  bad: 'alert-circle-outline',
};
const ROLES = { bad: 'alert', good: 'status' };

/** A message in a tinted box. `action` goes under the text. */
export function Notice({ tone = 'accent', icon = ICONS[tone], action, className, children }) {
  return (
    <View className={classes('flex-row gap-2.5 rounded-card p-3', TONES[tone].tint, className)}>
      <Icon name={icon} size={18} tone={tone} />
      <View className="flex-1 items-start gap-2">
        <Text variant="detail" tone={tone} role={ROLES[tone]} className="w-full">
          {children}
        </Text>
        {action}
      </View>
    </View>
  );
}

/** Says why a write failed. Once the server answers again, it no longer claims that it can't. */
export function ErrorNotice({ error, className }) {
  const isOver = useConnection(({ online }) => online) && error.code === 'no_answer';
  return isOver ? (
    <Notice tone="caution" className={className}>
      The connection dropped and is back, try again
    </Notice>
  ) : (
    <Notice tone="bad" className={className}>
      {error.message}
    </Notice>
  );
}

/** Says why the latest of these writes failed, if it did. */
export function Failure({ of, className }) {
  const { error } = [of].flat().reduce((a, b) => (b.submittedAt > a.submittedAt ? b : a));
  return error && <ErrorNotice error={error} className={className} />;
}
