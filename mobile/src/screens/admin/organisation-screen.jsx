import { string } from 'zod';
import { organisationChanges } from '@domain/inputs/accounts';
import { DeleteOrganisationButton } from '@/components/admin/delete-organisation-button';
import { TimeZoneField } from '@/components/admin/time-zone-field';
import {
  Form,
  FormControl,
  FormField,
  goBack,
  JobProgress,
  Screen,
  SubmitButton,
  useSchemaForm,
} from '@/components/ui';
import { refreshAccount } from '@/data/realtime/sync';
import { useUpdateOrganisation } from '@/hooks/use-account';
import { useJob } from '@/hooks/use-job';
import { useOrganisation } from '@/stores/session';

// Only the server can judge a zone, as a phone may not know one that is stored or listed.
const schema = organisationChanges.extend({ timeZone: string() });

export default function OrganisationScreen() {
  const { name, timeZone } = useOrganisation();
  const form = useSchemaForm(schema, { name, timeZone });
  const update = useUpdateOrganisation();
  const recount = useJob('timeZone', {
    onEnd({ state }) {
      if (state === 'failed') form.resetField('timeZone', { defaultValue: timeZone });
      refreshAccount();
    },
  });

  async function submit(values, changes) {
    const reply = await update.mutateAsync(changes);
    if (reply.state) recount.follow(reply);
    else goBack();
  }

  return (
    <Screen title="Organisation">
      <Form form={form} onSubmit={submit}>
        <FormField name="name" label="Organisation name" icon="domain" />
        {!recount.isRunning && <FormControl name="timeZone" as={TimeZoneField} />}
        <JobProgress
          job={recount.job}
          label="Changing the time zone"
          doneMessage="The time zone was changed, and every figure with it."
          onDismiss={recount.dismiss}
        />
        <SubmitButton label="Save" />
      </Form>
      <DeleteOrganisationButton className="mt-6" />
    </Screen>
  );
}
