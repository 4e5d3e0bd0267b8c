import { View } from 'react-native';
import { Card, IconTile, Text } from '@/components/ui';

/** Stands in place of what the only admin may not do. `children` are the ways on. */
export function SoleAdminCard({ children }) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile name="shield-account-outline" tone="caution" />
        <Text variant="heading" role="heading" aria-level={2} className="flex-1">
          Transfer admin role first
        </Text>
      </View>
      <Text tone="quiet">You are the only admin, and an organisation always needs one.</Text>
      {children}
    </Card>
  );
}
