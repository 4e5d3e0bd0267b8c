import { TextInput, View } from 'react-native';
import { commentInput } from '@domain/inputs/tickets';
import { isBlank } from '@domain/text';
import { Field, Form, FormControl, SubmitButton, useSchemaForm } from '@/components/ui';
import { useQueueChange } from '@/hooks/use-queue';
import { useColours } from '@/theme';

const CANNOT_SEND = 'This draft can’t be sent without the ticket. You can still copy it.';

function CommentBox({ value, onChange, error, canSend }) {
  const { quiet } = useColours();
  if (!canSend && isBlank(value)) return null;
  return (
    <Field error={error} hint={!canSend && CANNOT_SEND} className="border-t border-line px-4 py-2">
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

  async function send({ text }) {
    await comment.mutateAsync({ text });
    form.reset({ text: '' });
  }

  return (
    <Form form={form} onSubmit={send}>
      <FormControl name="text" as={CommentBox} canSend={Boolean(ticket)} />
    </Form>
  );
}
