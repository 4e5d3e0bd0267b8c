import { PagedList } from '@/components/lists/paged-list';
import { EmptyState, ListRow, Notice, Screen } from '@/components/ui';
import { useSites } from '@/hooks/use-sites';
import { useMember } from '@/stores/session';

const WHAT_THEY_SEE = {
  manager:
    'You see the scores, answers, tickets and alerts of these sites, and any ticket that is assigned to you.',
  staff: 'Besides your own tickets, you see the unassigned ones at these sites, and can take them.',
};

export default function MySitesScreen() {
  const { role, scope } = useMember();
  const sites = useSites();
  return (
    <Screen title="Your sites" scroll={false}>
      {scope && (
        <Notice tone="quiet" className="mx-4 mb-2 mt-1">
          {`${WHAT_THEY_SEE[role]} An admin can change which they are.`}
        </Notice>
      )}
      <PagedList
        list={sites}
        label="Your sites"
        renderRow={({ name, regionName }) => (
          <ListRow icon="map-marker-outline" title={name} subtitle={regionName} />
        )}
        empty={
          <EmptyState
            icon="map-marker-outline"
            title="You have no sites"
            message="Ask an admin to give you some."
          />
        }
      />
    </Screen>
  );
}
