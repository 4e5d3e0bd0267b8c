import { TextInput, View } from 'react-native';
import { commentInput } from '@domain/inputs/tickets';
import { mayWorkOn } from '@domain/roles';
import { isBlank } from '@domain/text';
import { Field, Form, FormControl, Notice, SubmitButton, useSchemaForm } from '@/components/ui';
import { useQueueChange } from '@/hooks/use-queue';
import { useMember } from '@/stores/session';
import { useColours } from '@/theme';

const CANNOT_SEND = 'This draft can’t be sent without the ticket. You can still copy it.';
const TAKE_FIRST = 'Take this ticket to comment on it or change its status.';

function CommentBox({ value, onChange, error, canSend, isOffered }) {
  const { quiet } = useColours();
  if (!canSend && isBlank(value)) {
    return (
      isOffered && (
        <Notice tone="quiet" className="mx-4 my-2">
          {TAKE_FIRST}
        </Notice>
      )
    );
  }
  const hint = !canSend && (isOffered ? TAKE_FIRST : CANNOT_SEND);
  return (
    <Field error={error} hint={hint} className="border-t border-line px-4 py-2">
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          aria-label="Comment"
          placeholder="Write a comment"
          placeholderTextColor={quiet}
          value={value}
          onChangeText={onChange}
          className="max-h-32 min-h-11 min-w-0 flex-1 rounded-[22px] border border-field-line bg-card px-4 py-2.5 font-regular text-[16px] leading-[22px] text-ink web:outline-accent web:[field-sizing:content]"
        />
        <SubmitButton compact icon="send" label="Send" disabled={!canSend || isBlank(value)} />
      </View>
    </Field>
  );
}

/** With no `ticket`, it shows only a draft that was already begun. */
export function Composer({ ticket }) {
  const form = useSchemaForm(commentInput, { text: '' });
  const comment = useQueueChange(ticket);
  const member = useMember();
  const canSend = Boolean(ticket) && mayWorkOn(member, ticket);

  async function send({ text }) {
    await comment.mutateAsync({ text });
    form.reset({ text: '' });
  }

  return (
    <Form form={form} onSubmit={send}>
      <FormControl
        name="text"
        as={CommentBox}
        canSend={canSend}
        isOffered={Boolean(ticket) && !canSend}
      />
    </Form>
  );
}
