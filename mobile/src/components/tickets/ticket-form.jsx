import * as z from 'zod';
import { ticketInput } from '@domain/inputs/tickets';
import { MemberPicker, SitePicker } from '@/components/pickers/record-pickers';
import { PRIORITY_OPTIONS } from '@/components/tickets/ticket-badges';
import {
  Field,
  Form,
  FormControl,
  FormField,
  SegmentedControl,
  SubmitButton,
  useSchemaForm,
} from '@/components/ui';

// The pickers hold `{ id, name }`. They keep the server's field names so that its errors find them.
const chosenId = z
  .object({ id: z.string() })
  .nullable()
  .transform((chosen) => chosen?.id ?? null);
const ticketForm = ticketInput.extend({ siteId: chosenId, assigneeId: chosenId });

export const chosen = (id, name) => (id ? { id, name } : null);

/** `ticket` gives the starting values. `onSubmit` gets every field, and those that were changed. */
export function TicketForm({ ticket, action, onSubmit }) {
  const form = useSchemaForm(ticketForm, {
    title: ticket.title ?? '',
    description: ticket.description ?? '',
    priority: ticket.priority ?? 'medium',
    assigneeId: chosen(ticket.assigneeId, ticket.assigneeName),
    siteId: chosen(ticket.siteId, ticket.siteName),
  });

  function submit(values) {
    const before = form.formState.defaultValues;
    const isChanged = ([name, value]) => value !== (before[name]?.id ?? before[name]);
    return onSubmit(values, Object.fromEntries(Object.entries(values).filter(isChanged)));
  }

  return (
    <Form form={form} onSubmit={submit}>
      <FormField name="title" label="Title" placeholder="What needs doing?" next="description" />
      <FormField name="description" label="Description" placeholder="Optional" multiline />
      <Field label="Priority">
        <FormControl
          name="priority"
          as={SegmentedControl}
          label="Priority"
          options={PRIORITY_OPTIONS}
        />
      </Field>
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
        noneLabel="No site"
      />
      <SubmitButton label={action} />
    </Form>
  );
}
