import { router } from 'expo-router';
import { View } from 'react-native';
import { Button, CardGroup, ListRow, Text } from '@/components/ui';
import { useFirstSteps } from '@/hooks/use-first-steps';

const STEPS = {
  share: { icon: 'qrcode', title: 'Share the form', subtitle: 'Done when the first answers show' },
  alerts: {
    icon: 'bell-outline',
    title: 'Choose what alerts you',
    subtitle: 'So that no bad answer goes unseen',
    href: '/settings/rules',
  },
  team: {
    icon: 'account-plus-outline',
    title: 'Invite the team',
    subtitle: 'Those who will put things right',
    href: '/settings/members/invite',
  },
};

/** What a new organisation's admin has left to do. For anyone else it shows nothing. */
export function FirstSteps() {
  const { left, surveyId, hide } = useFirstSteps();
  if (left.length === 0) return null;
  return (
    <CardGroup>
      <View className="flex-row items-center py-1 pl-4">
        <Text variant="heading" role="heading" aria-level={2} className="flex-1">
          First steps
        </Text>
        <Button
          compact
          variant="plain"
          label={left[0] === 'team' ? 'It’s just me' : 'Hide steps'}
          onPress={hide}
        />
      </View>
      {left.map((name) => {
        const { href = `/settings/surveys/${surveyId}`, ...row } = STEPS[name];
        return <ListRow key={name} bare {...row} onPress={() => router.push(href)} />;
      })}
    </CardGroup>
  );
}
