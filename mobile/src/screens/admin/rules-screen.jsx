import { router } from 'expo-router';
import { View } from 'react-native';
import { LIMITS } from '@domain/limits';
import { AddButton } from '@/components/admin/add-button';
import { PagedList } from '@/components/lists/paged-list';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  Failure,
  ListRow,
  Screen,
  Text,
  Toggle,
} from '@/components/ui';
import { useAlertRules, useSaveAlertRule } from '@/hooks/use-alert-rules';
import { describeCoverage, describeRule, RULE_LOOKS } from '@/utils/rule-words';

const add = () => router.push('/settings/rules/new');

function Outcomes({ rule: { type, autoTicket, groupTickets, assign } }) {
  const opens = autoTicket && type !== 'unresolved_ticket_over';
  return (
    <View className="flex-1 flex-row flex-wrap gap-1.5 py-2">
      <Badge
        icon={opens ? 'clipboard-check-outline' : 'bell-outline'}
        label={opens ? 'Opens a ticket' : 'Alert only'}
      />
      {opens && groupTickets && <Badge icon="layers-outline" label="Groups repeats" />}
      {opens && assign && <Badge icon="account-arrow-right-outline" label="Assigns it" />}
    </View>
  );
}

function RuleRow({ rule, save }) {
  const sentence = describeRule(rule);
  const saving = save.isPending && save.variables.id === rule.id;
  const enabled = saving ? save.variables.enabled : rule.enabled;
  return (
    <Card padded={false}>
      <ListRow
        bare
        icon={RULE_LOOKS[rule.type].icon}
        tone={enabled ? 'accent' : 'quiet'}
        title={sentence}
        subtitle={describeCoverage(rule)}
        onPress={() => router.push(`/settings/rules/${rule.id}`)}
      />
      <View className="min-h-12 flex-row items-center gap-2.5 border-t border-line px-3.5">
        <Outcomes rule={rule} />
        <Text variant="label" tone="quiet">
          {enabled ? 'On' : 'Off'}
        </Text>
        <Toggle
          label={sentence}
          value={enabled}
          onChange={(wanted) => save.mutate({ id: rule.id, enabled: wanted })}
        />
      </View>
    </Card>
  );
}

export default function RulesScreen() {
  const save = useSaveAlertRule();
  return (
    <Screen title="Alert rules" scroll={false} actions={<AddButton label="New" onPress={add} />}>
      <View className="gap-2 px-4 py-1">
        <Text
          variant="detail"
          tone="quiet"
          className="px-1"
        >{`You can have up to ${LIMITS.rules} rules. One can cover every site.`}</Text>
        <Failure of={save} />
      </View>
      <PagedList
        list={useAlertRules()}
        label="Alert rules"
        renderRow={(rule) => <RuleRow rule={rule} save={save} />}
        empty={
          <EmptyState
            icon="bell-plus-outline"
            title="No alert rules yet"
            message="Until you add one, nobody is told about a low score, a falling KPI or an overdue ticket."
            action={<Button icon="plus" label="Add a rule" onPress={add} />}
          />
        }
      />
    </Screen>
  );
}
