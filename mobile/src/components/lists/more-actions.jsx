import { useState } from 'react';
import { IconButton, Sheet, Text } from '@/components/ui';

/** A list's menu, under words for what is `matching`. `children` is called with a way to close it. */
export function MoreActions({ title, matching, children }) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="More actions"
        tone="quiet"
        onPress={() => setOpen(true)}
      />
      <Sheet title={title} visible={isOpen} onClose={close}>
        <Text tone="quiet" className="px-1">
          {matching}
        </Text>
        {children(close)}
      </Sheet>
    </>
  );
}
