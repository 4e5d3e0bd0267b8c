import { useIsMutating } from '@tanstack/react-query';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Button, Icon, Text } from '@/components/ui';
import { keepUpToDate, useIsOutdated } from '@/data/web-app/updates';
import { fetchAllScreens } from '@/screens/on-demand';
import { useDrafts } from '@/stores/drafts';
import { classes, COLUMN } from '@/theme';

function Offer() {
  const mustWait = useDrafts() + useIsMutating() > 0;
  return (
    <View role="region" aria-label="New version" className="bg-accent-tint">
      <View className={classes(COLUMN, 'flex-row items-center gap-2.5 px-4 py-1.5')}>
        <Icon name="update" tone="accent" />
        <View role="status" className="flex-1">
          <Text variant="label">A new version is ready</Text>
          <Text variant="detail" tone="quiet">
            {mustWait ? 'Finish your edit first' : 'It takes a moment'}
          </Text>
        </View>
        <Button
          compact
          label="Update"
          disabled={mustWait}
          onPress={() => window.location.reload()}
        />
      </View>
    </View>
  );
}

/** Offers a new build above every screen. The app never reloads under someone who is using it. */
export function UpdateBanner() {
  useEffect(() => void keepUpToDate(fetchAllScreens), []);
  return useIsOutdated() && <Offer />;
}
