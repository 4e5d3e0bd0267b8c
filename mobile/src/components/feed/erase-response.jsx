import { Button, EmptyState, goBack, IconButton, Spinner, useConfirm } from '@/components/ui';
import { useMay } from '@/stores/session';
import { eraseQuestion } from '@/utils/erase-words';

/** In the header, where the second of two taps cannot land on the confirmation's button. */
export function EraseResponseButton({ response, erase }) {
  const [confirm, dialog] = useConfirm();
  if (!useMay('administer')) return null;
  if (erase.isPending) return <Spinner label="Erasing" className="w-11" />;

  async function ask() {
    if (await confirm(eraseQuestion(1))) erase.mutate(response.id);
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Erase response"
        tone="quiet"
        disabled={!response}
        onPress={ask}
      />
      {dialog}
    </>
  );
}

export function ResponseGone({ erasedHere }) {
  return (
    <EmptyState
      icon="trash-can-outline"
      tone="quiet"
      title={erasedHere ? 'Response erased' : 'This response isn’t here'}
      message={
        erasedHere ? 'It has left the feed and the figures.' : 'An admin may have erased it.'
      }
      action={<Button variant="secondary" label="Go back" onPress={goBack} />}
    />
  );
}
