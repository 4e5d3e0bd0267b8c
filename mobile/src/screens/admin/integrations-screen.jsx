import { PLATFORMS } from '@domain/ticket-events';
import { IntegrationCard } from '@/components/admin/integration-card';
import { AddRegionChannel } from '@/components/admin/integration-form';
import { Loaded, Screen, Text } from '@/components/ui';
import { useIntegrations } from '@/hooks/use-integrations';
import { useHasRegions } from '@/hooks/use-regions';

/** The organisation's channel on one platform, then its regions'. */
function PlatformChannels({ channels }) {
  const hasRegions = useHasRegions();
  const whoseOwn = channels.length > 1 ? 'All other sites' : 'All sites';
  return (
    <>
      {channels.map((channel) => (
        <IntegrationCard
          key={channel.regionId ?? ''}
          integration={channel}
          serves={channel.regionName ?? (hasRegions ? whoseOwn : null)}
        />
      ))}
      {Boolean(hasRegions && channels[0]?.available) && <AddRegionChannel channels={channels} />}
    </>
  );
}

export default function IntegrationsScreen() {
  return (
    <Screen title="Integrations">
      <Text tone="quiet" className="px-1">
        Each ticket gets a thread in your channel, and replies there appear in its timeline. Members
        who link their account, under “With the app closed” in Settings, are mentioned and can reply
        !take or !done.
      </Text>
      <Loaded query={useIntegrations()} rows={2}>
        {(integrations) =>
          PLATFORMS.map((platform) => (
            <PlatformChannels
              key={platform}
              channels={integrations.filter((one) => one.platform === platform)}
            />
          ))
        }
      </Loaded>
    </Screen>
  );
}
