import { router } from 'expo-router';
import { Button, Card, CardGroup, Failure, ListRow, Text, useConfirm } from '@/components/ui';
import { useRotateForm, useSaveSurvey } from '@/hooks/use-surveys';

export function FormIsOff({ survey: { id } }) {
  const save = useSaveSurvey();
  return (
    <Card className="gap-3">
      <Text variant="heading">The form is off</Text>
      <Text variant="detail" tone="quiet">
        Turn it on to collect answers with a link, a QR poster or a kiosk.
      </Text>
      <Failure of={save} />
      <Button
        icon="qrcode"
        label="Turn the form on"
        busy={save.isPending}
        onPress={() => save.mutate({ id, form: { enabled: true } })}
      />
    </Card>
  );
}

const REPLACE = {
  title: 'Replace the form’s link?',
  message: 'Every printed QR code, shared link and kiosk stops working at once, for good.',
  action: 'Replace link',
  danger: true,
};
const TURN_OFF = {
  title: 'Turn the form off?',
  message: 'Its links and QR codes will say that it is closed, until you turn it on again.',
  action: 'Turn off',
  danger: true,
};

export function FormControls({ survey: { id, form } }) {
  const [save, rotation] = [useSaveSurvey(), useRotateForm()];
  const [confirm, dialog] = useConfirm();
  return (
    <>
      <CardGroup>
        <ListRow
          bare
          icon="pencil-outline"
          title="Edit form"
          subtitle={form.question}
          onPress={() => router.push({ pathname: '/settings/surveys/form', params: { id } })}
        />
        <ListRow
          bare
          icon="refresh"
          title="Replace the link"
          subtitle={rotation.isSuccess ? 'Replaced. Share the new one above.' : 'If it is misused'}
          disabled={rotation.isPending}
          onPress={async () => (await confirm(REPLACE)) && rotation.mutate(id)}
        />
        <ListRow
          bare
          icon="pause-circle-outline"
          title="Turn the form off"
          disabled={save.isPending}
          onPress={async () =>
            (await confirm(TURN_OFF)) && save.mutate({ id, form: { enabled: false } })
          }
        />
      </CardGroup>
      <Failure of={[save, rotation]} />
      {dialog}
    </>
  );
}
