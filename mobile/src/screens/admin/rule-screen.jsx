import { useLocalSearchParams } from 'expo-router';
import { RULE_DEFAULTS } from '@domain/alert-rules';
import { startingThreshold } from '@domain/ready-rules';
import { RuleForm } from '@/components/admin/rule-form';
import { Button, Failure, goBack, Loaded, Screen, useConfirm } from '@/components/ui';
import { useAlertRule, useDeleteAlertRule } from '@/hooks/use-alert-rules';

const NEW_RULE = {
  ...RULE_DEFAULTS,
  type: 'single_score_below',
  threshold: startingThreshold('single_score_below'),
};

function SavedRule({ id }) {
  const query = useAlertRule(id);
  const deletion = useDeleteAlertRule();
  const [confirm, dialog] = useConfirm();

  async function remove() {
    const agreed = await confirm({
      title: 'Delete this rule?',
      message: 'It raises no more alerts. The alerts and tickets that it has made stay.',
      action: 'Delete',
      danger: true,
    });
    if (agreed) deletion.mutate(id, { onSuccess: goBack });
  }

  return (
    <Loaded query={query}>
      {(rule) => (
        <>
          <RuleForm rule={rule} guard={deletion.isIdle || deletion.isError} />
          <Failure of={deletion} />
          <Button
            variant="danger"
            icon="trash-can-outline"
            label="Delete rule"
            busy={deletion.isPending}
            onPress={remove}
          />
          {dialog}
        </>
      )}
    </Loaded>
  );
}

export default function RuleScreen() {
  const { id } = useLocalSearchParams();
  return (
    <Screen title={id ? 'Alert rule' : 'New alert rule'}>
      {id ? <SavedRule id={id} /> : <RuleForm rule={NEW_RULE} />}
    </Screen>
  );
}
