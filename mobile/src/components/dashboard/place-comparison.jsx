import { View } from 'react-native';
import { PagedList } from '@/components/lists/paged-list';
import { Notice, SectionTitle } from '@/components/ui';
import { useHasSeveralSites } from '@/hooks/use-sites';

const NO_ROWS = [];

/** A page of figures, its `children`, which ends in a `list` of places if there are any to compare. */
export function PlaceComparison({ list, title, controls, emptyMessage, children, ...rows }) {
  const compares = useHasSeveralSites() || !list.hasData || list.items.length > 1;
  return (
    <PagedList
      {...rows}
      list={compares ? list : { ...list, items: NO_ROWS }}
      header={
        <View className="gap-3 pb-3">
          {children}
          {compares && <SectionTitle>{title}</SectionTitle>}
          {compares && controls}
        </View>
      }
      empty={compares && <Notice tone="quiet">{emptyMessage}</Notice>}
    />
  );
}
