import * as z from 'zod';
import { ticketInput } from '@domain/inputs/tickets';
import { MemberPicker, SitePicker } from '@/components/pickers/record-pickers';
import { PriorityField } from '@/components/tickets/priority-field';
import { Form, FormControl, FormField, Notice, SubmitButton, useSchemaForm } from '@/components/ui';
import { useMember } from '@/stores/session';
import { namedIn } from '@/utils/named-in';

// The pickers hold `{ id, name }`. They keep the server's field names so that its errors find them.
const chosenId = z
  .object({ id: z.string() })
  .nullable()
  .transform((chosen) => chosen?.id ?? null);
const ticketForm = ticketInput.extend({ siteId: chosenId, assigneeId: chosenId });
const placedForm = ticketForm.extend({
  siteId: chosenId.refine(Boolean, 'Choose one of your sites'),
});

function TheirWording({ name, wording }) {
  if (wording === undefined) return null;
  const now = wording === '' ? `The ${name} is now empty.` : `The ${name} now reads:\n“${wording}”`;
  return <Notice tone="caution">{`${now}\nSave again to replace it with yours.`}</Notice>;
}

/**
 * Fields follow `ticket` until they are edited. `theirs` is any title or description that a colleague
 * saved first. `onSubmit` gets every field, those that were changed, and what each was changed from.
 */
export function TicketForm({ ticket, theirs = {}, action, onSubmit }) {
  // With a scope, only a ticket that came to the member without a site can stay without one.
  const needsSite = Boolean(useMember().siteIds && (!ticket.id || ticket.siteId));
  const form = useSchemaForm(needsSite ? placedForm : ticketForm, {
    title: ticket.title ?? '',
    description: ticket.description ?? '',
    priority: ticket.priority ?? 'medium',
    assigneeId: namedIn(ticket, 'assignee'),
    siteId: namedIn(ticket, 'site'),
  });

  return (
    <Form
      form={form}
      onSubmit={(values, changes) => onSubmit(values, changes, form.formState.defaultValues)}
    >
      <FormField name="title" label="Title" placeholder="What needs doing?" next="description" />
      <TheirWording name="title" wording={theirs.title} />
      <FormField name="description" label="Description" placeholder="Optional" multiline />
      <TheirWording name="description" wording={theirs.description} />
      <PriorityField />
      <FormControl
        name="assigneeId"
        as={MemberPicker}
        label="Assignee"
        icon="account-outline"
        noneLabel="Unassigned"
      />
      <FormControl
        name="siteId"
        as={SitePicker}
        label="Site"
        icon="map-marker-outline"
        {...(needsSite ? { placeholder: 'Choose a site' } : { noneLabel: 'No site' })}
      />
      <SubmitButton label={action} />
    </Form>
  );
}
