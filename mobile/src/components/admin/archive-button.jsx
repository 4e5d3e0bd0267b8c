import { Button, Failure, useConfirm } from '@/components/ui';

/** Archives a site or survey after saying what follows, or restores it. */
export function ArchiveButton({ record, noun, consequence, save }) {
  const [confirm, dialog] = useConfirm();
  const { id, archived } = record;

  async function toggle() {
    const question = {
      title: `Archive this ${noun}?`,
      message: consequence,
      action: 'Archive',
      danger: true,
    };
    if (archived || (await confirm(question))) save.mutate({ id, archived: !archived });
  }

  return (
    <>
      <Failure of={save} />
      <Button
        variant={archived ? 'secondary' : 'danger'}
        icon={archived ? 'archive-arrow-up-outline' : 'archive-outline'}
        label={`${archived ? 'Restore' : 'Archive'} ${noun}`}
        busy={save.isPending}
        onPress={toggle}
      />
      {dialog}
    </>
  );
}
