import { RegionPicker, SitePicker } from '@/components/pickers/record-pickers';
import { useSpansRegions } from '@/hooks/use-regions';
import { useHasNoSites } from '@/hooks/use-sites';

/** Offline, a region that is chosen may be the only sign of any. */
export const useOffersRegions = ({ region }) => useSpansRegions() || Boolean(region);

/** A filter's region and site. Another region takes off the site, which may not be in it. */
export function PlaceFilters({
  filter,
  onChange,
  nameNone = (place) => `Any ${place}`,
  ...picker
}) {
  const offersRegions = useOffersRegions(filter);
  const offersSites = !useHasNoSites() || Boolean(filter.site);
  return (
    <>
      {offersRegions && (
        <RegionPicker
          label="Region"
          noneLabel={nameNone('region')}
          value={filter.region}
          onChange={(region) => onChange({ region, site: null })}
          {...picker}
        />
      )}
      {offersSites && (
        <SitePicker
          withArchived
          label="Site"
          noneLabel={nameNone('site')}
          regionId={filter.region?.id}
          value={filter.site}
          onChange={(site) => onChange({ site })}
          {...picker}
        />
      )}
    </>
  );
}
