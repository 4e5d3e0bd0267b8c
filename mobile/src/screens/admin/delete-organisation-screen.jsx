import { deleteOrganisationInput } from '@domain/inputs/erasing';
import { FIELDS } from '@/components/auth/auth-form';
import { Consequences } from '@/components/consequences';
import { Form, FormField, Screen, SubmitButton, useConfirm, useSchemaForm } from '@/components/ui';
import { useDeleteOrganisation } from '@/hooks/use-account';
import { useOrganisation } from '@/stores/session';

const GOES = [
  'Every response, alert and ticket, with its timeline',
  'Every survey, site and rule. Intake keys and chat sync stop at once',
  'Every member’s account, yours too. Everyone is signed out',
];

const STAYS = ['Messages already posted in chat', 'Backups made by whoever runs the server'];

export default function DeleteOrganisationScreen() {
  const { name } = useOrganisation();
  const form = useSchemaForm(deleteOrganisationInput, { password: '' });
  const deletion = useDeleteOrganisation();
  const [confirm, dialog] = useConfirm();

  async function submit(values) {
    const agreed = await confirm({
      title: 'Delete the organisation for good?',
      message: `All the data and accounts of “${name}” are deleted, and this can’t be undone. Messages already in chat and backups remain.`,
      action: 'Delete for good',
      danger: true,
    });
    if (agreed) await deletion.mutateAsync(values);
  }

  return (
    <Screen title="Delete organisation">
      <Consequences goes={GOES} stays={STAYS} />
      <Form form={form} onSubmit={submit} guard={false}>
        <FormField {...FIELDS.password} label="Your password" />
        <SubmitButton variant="destructive" label="Delete organisation" />
      </Form>
      {dialog}
    </Screen>
  );
}
