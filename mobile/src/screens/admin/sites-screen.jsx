import { ArchivableList } from '@/components/admin/archivable-list';
import { useSites } from '@/hooks/use-sites';

const icon = 'map-marker-outline';

export default function SitesScreen() {
  return (
    <ArchivableList
      title="Sites"
      path="/settings/sites"
      useList={useSites}
      rowOf={() => ({ icon })}
      addLabel="Add site"
      invitation={{
        icon,
        title: 'No sites yet',
        message: 'A site is a place that answers come from: a branch, a floor or a washroom.',
      }}
    />
  );
}
