import { IntegrationCard } from '@/components/admin/integration-card';
import { Loaded, Screen, Text } from '@/components/ui';
import { useIntegrations } from '@/hooks/use-integrations';

export default function IntegrationsScreen() {
  return (
    <Screen title="Integrations">
      <Text tone="quiet" className="px-1">
        Each ticket gets a thread in your channel, and replies there appear in its timeline.
      </Text>
      <Loaded query={useIntegrations()} rows={2}>
        {(integrations) =>
          integrations.map((integration) => (
            <IntegrationCard key={integration.platform} integration={integration} />
          ))
        }
      </Loaded>
    </Screen>
  );
}
