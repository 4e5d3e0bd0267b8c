import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import { FormProvider, useController, useFormContext, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { editedOf } from '@/hooks/use-schema-form';
import { holdDraft } from '@/stores/drafts';
import { Button } from './button';
import { useConfirm } from './confirm';
import { ErrorNotice } from './notice';
import { TextField } from './text-field';

export { useSchemaForm } from '@/hooks/use-schema-form';

const Submit = createContext(null);

/** Puts each of the server's reasons beside its field. False if none has one. */
function placeReasons(form, error) {
  const placed = Object.entries(error.fields ?? {}).filter(([name]) => name in form.getValues());
  for (const [name, message] of placed) form.setError(name, { message });
  return placed.length > 0;
}

function DiscardGuard() {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState();
  const [confirm, dialog] = useConfirm();
  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    const discard = await confirm({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      action: 'Discard',
      cancel: 'Keep editing',
      danger: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
  return dialog;
}

/**
 * `onSubmit` gets the parsed values, then only the edited ones: saving just those leaves a
 * colleague's change to another field standing. If it throws, the form says why and keeps its text.
 */
export function Form({ form, onSubmit, guard = true, children }) {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useEffect(() => (isDirty ? holdDraft() : undefined), [isDirty]);
  const [failure, setFailure] = useState(null);
  // A save with no answer may have been made, so putting one of its fields back is a change too.
  const [inDoubt, setInDoubt] = useState([]);

  useEffect(
    () => form.watch((_values, { type }) => type === 'change' && setFailure(null)).unsubscribe,
    [form],
  );

  const submit = form.handleSubmit(async (values) => {
    const changes = editedOf(form, values, inDoubt);
    setFailure(null);
    try {
      await onSubmit(values, changes);
      form.reset(form.getValues());
      setInDoubt([]);
    } catch (error) {
      if (!error.isRefusal) setInDoubt(Object.keys(changes));
      if (!placeReasons(form, error)) setFailure(error);
    }
  });
  return (
    <FormProvider {...form}>
      <Submit.Provider value={() => isSubmitting || submit()}>
        <View className="gap-4">
          {failure && <ErrorNotice error={failure} />}
          {children}
        </View>
        {guard && <DiscardGuard />}
      </Submit.Provider>
    </FormProvider>
  );
}

/** A text field of the enclosing Form. Return moves to the field named by `next`, or submits. */
export function FormField({ name, next, ...props }) {
  const { setFocus } = useFormContext();
  const submit = useContext(Submit);
  const { field, fieldState } = useController({ name });
  const returnKey = {
    enterKeyHint: next ? 'next' : 'done',
    submitBehavior: next ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: next ? () => setFocus(next) : submit,
  };
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...(!props.multiline && returnKey)}
      {...props}
    />
  );
}

/** Binds any control that takes `value`, `onChange` and `error` to the enclosing Form. */
export function FormControl({ name, as: Control, ...props }) {
  const { field, fieldState } = useController({ name });
  return (
    <Control
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function SubmitButton(props) {
  const { isSubmitting } = useFormState();
  return <Button busy={isSubmitting} onPress={useContext(Submit)} {...props} />;
}
