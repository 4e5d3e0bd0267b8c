import { View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';

function Lines({ title, lines, icon, tone }) {
  return (
    <Card className="gap-2.5">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {lines.map((line) => (
        <View key={line} className="flex-row gap-2.5">
          <Icon name={icon} tone={tone} />
          <Text className="flex-1">{line}</Text>
        </View>
      ))}
    </Card>
  );
}

/** What a deletion takes, and what it leaves. */
export function Consequences({ goes, stays }) {
  return (
    <>
      <Lines title="What goes" lines={goes} icon="close-circle-outline" tone="bad" />
      <Lines title="What stays" lines={stays} icon="archive-outline" tone="quiet" />
    </>
  );
}
