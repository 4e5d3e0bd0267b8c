import { router } from 'expo-router';
import { View } from 'react-native';
import { SURVEY_KINDS } from '@domain/kpi';
import { CardGroup, Icon, Text, Touchable } from '@/components/ui';
import { KIND_LOOKS } from '@/data/constants/kinds';
import { useMay } from '@/stores/session';

const ROW = 'min-h-11 flex-row items-center gap-3 px-4 py-2';

function Line({ kind }) {
  const mayCreate = useMay('administer');
  const words = (
    <>
      <Icon name={KIND_LOOKS[kind].icon} />
      <Text variant="detail" tone="quiet" className="flex-1">
        {`No ${SURVEY_KINDS[kind].label} survey yet`}
      </Text>
    </>
  );
  if (!mayCreate) return <View className={ROW}>{words}</View>;
  const create = () => router.push({ pathname: '/settings/surveys/new', params: { kind } });
  return (
    <Touchable className={ROW} onPress={create}>
      {words}
      <Text variant="label" tone="accent">
        Add one
      </Text>
    </Touchable>
  );
}

/** A line each, in place of cards that could only be blank. */
export function UnsurveyedKinds({ kinds }) {
  return (
    kinds.length > 0 && (
      <CardGroup>
        {kinds.map((kind) => (
          <Line key={kind} kind={kind} />
        ))}
      </CardGroup>
    )
  );
}
