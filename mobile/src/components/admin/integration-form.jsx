import { useState } from 'react';
import * as z from 'zod';
import { channelInput } from '@domain/inputs/integrations';
import { RegionPicker } from '@/components/pickers/record-pickers';
import {
  Button,
  Card,
  Form,
  FormControl,
  FormField,
  SubmitButton,
  Text,
  useSchemaForm,
  VERBATIM,
} from '@/components/ui';
import { useConnectChannel } from '@/hooks/use-integrations';

const FIELDS = {
  chatA: (bot) => ({
    label: 'Channel link or id',
    placeholder: 'https://chat.example.com/team/channels/feedback',
    hint: `First add ${bot} to the channel and its team.`,
  }),
  chatB: (bot) => ({
    label: 'Room link, address or id',
    placeholder: '#feedback:example.org',
    hint: `First invite ${bot} to the room, which must not be encrypted.`,
  }),
};

function ChannelFields({ integration: { platform, name, botName }, onCancel }) {
  return (
    <>
      <FormField name="channelRef" {...FIELDS[platform](botName ?? 'the bot')} {...VERBATIM} />
      <SubmitButton label={`Connect ${name}`} />
      {onCancel && <Button compact variant="plain" label="Cancel" onPress={onCancel} />}
    </>
  );
}

/** Saves a card's channel. With `onClose` it takes the place of one that is there. */
export function ChannelForm({ integration, onClose }) {
  const form = useSchemaForm(channelInput, {
    channelRef: (!onClose && integration.channelRef) || '',
  });
  const connect = useConnectChannel();
  const save = ({ channelRef }) =>
    connect.mutateAsync({ ...integration, channelRef }).then(onClose);
  return (
    <Form form={form} onSubmit={save}>
      <ChannelFields integration={integration} onCancel={onClose} />
    </Form>
  );
}

function RegionChannelForm({ channels, onClose }) {
  const [{ platform }] = channels;
  const isFree = (region) => !channels.some(({ regionId }) => regionId === region?.id);
  const region = z
    .any()
    .refine(Boolean, 'Choose a region')
    .refine(isFree, 'This region has a channel already. Change it on its own card');
  const form = useSchemaForm(channelInput.extend({ region }), { region: null, channelRef: '' });
  const connect = useConnectChannel();
  const save = ({ region: { id: regionId }, channelRef }) =>
    connect.mutateAsync({ platform, regionId, channelRef }).then(onClose);
  return (
    <Form form={form} onSubmit={save}>
      <FormControl as={RegionPicker} name="region" label="Region" />
      <ChannelFields integration={channels[0]} onCancel={onClose} />
    </Form>
  );
}

/** Takes one platform's channels, the organisation's first. */
export function AddRegionChannel({ channels }) {
  const [isOpen, setOpen] = useState(false);
  const label = `Add a ${channels[0].name} channel for a region`;
  if (!isOpen)
    return (
      <Button compact variant="plain" icon="plus" label={label} onPress={() => setOpen(true)} />
    );
  return (
    <Card role="group" aria-label={label} className="gap-3">
      <Text variant="heading" role="heading" aria-level={2}>
        A region’s own channel
      </Text>
      <Text tone="quiet">Its tickets and alerts are then posted only there.</Text>
      <RegionChannelForm channels={channels} onClose={() => setOpen(false)} />
    </Card>
  );
}
