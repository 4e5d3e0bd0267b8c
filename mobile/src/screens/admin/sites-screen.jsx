import { router } from 'expo-router';
import { ArchivableList } from '@/components/admin/archivable-list';
import { Chip } from '@/components/ui';
import { useHasRegions } from '@/hooks/use-regions';
import { useHasSeveralSites, useSites } from '@/hooks/use-sites';

const icon = 'map-marker-outline';

const rowOf = ({ regionName, assigneeName }) => ({
  icon,
  subtitle: [regionName, assigneeName].filter(Boolean).join(' · '),
});

export default function SitesScreen() {
  const hasRegions = useHasRegions();
  const hasSeveralSites = useHasSeveralSites();
  return (
    <ArchivableList
      title="Sites"
      path="/settings/sites"
      useList={useSites}
      rowOf={rowOf}
      addLabel="Add site"
      invitation={{
        icon,
        title: 'No sites yet',
        message: 'A site is a place that answers come from: a branch, a floor or a washroom.',
      }}
    >
      {(hasRegions || hasSeveralSites) && (
        <Chip
          icon="map-outline"
          label={hasRegions ? 'Regions' : 'Group into regions'}
          trailingIcon="chevron-right"
          className="self-start"
          onPress={() => router.push('/settings/regions')}
        />
      )}
    </ArchivableList>
  );
}
