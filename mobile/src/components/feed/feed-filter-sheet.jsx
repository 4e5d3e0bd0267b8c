import { View } from 'react-native';
import { responseQuery } from '@domain/inputs/queries';
import { scoresOf } from '@domain/kpi';
import { FilterSheet, FilterSwitch } from '@/components/lists/filter-controls';
import { PlaceFilters } from '@/components/lists/place-filters';
import { SIDE_BY_SIDE, SurveyPicker } from '@/components/pickers/record-pickers';
import { DateField, Field, Picker, SearchField, SegmentedControl } from '@/components/ui';
import { prefetchFeed } from '@/hooks/use-responses';
import { idsOf, NO_FEED_FILTER, useFeedFilter } from '@/stores/filters';

const SCORES = scoresOf('nps').map((score) => ({ value: score, label: String(score) }));
const COMMENTS = [
  { value: null, label: 'Any' },
  { value: true, label: 'Has comment' },
  { value: false, label: 'No comment' },
];
const RECORD_PICKER = { noneLabel: 'Any', className: SIDE_BY_SIDE };

const isReversed = (low, high) => low !== null && high !== null && low > high;
const dayProblem = (name, day) =>
  day ? responseQuery.shape[name].safeParse(day).error?.issues[0].message : undefined;

const problemsOf = ({ minScore, maxScore, from, to }) => ({
  maxScore: isReversed(minScore, maxScore) && 'Must not be below the lowest score',
  from: dayProblem('from', from),
  to: dayProblem('to', to) ?? (isReversed(from, to) && 'Must not be before the first day'),
});

export function FeedFilterSheet({ visible, onClose }) {
  const { filter, change } = useFeedFilter();

  function apply(draft) {
    const q = draft.q.trim();
    // A survey has one kind, so a kind beside it would say nothing or match nothing.
    const kind = draft.survey ? null : draft.kind;
    const chosen = { ...draft, kind, q, inAnswers: q && draft.inAnswers ? true : null };
    prefetchFeed(idsOf(chosen));
    change(chosen);
  }

  return (
    <FilterSheet
      visible={visible}
      filter={filter}
      blank={NO_FEED_FILTER}
      problemsOf={problemsOf}
      onApply={apply}
      onClose={onClose}
    >
      {(draft, set, problems) => {
        const bind = (name) => ({
          value: draft[name],
          error: problems[name],
          onChange: (value) => set({ [name]: value }),
        });
        return (
          <>
            <Field label="Keyword">
              <SearchField
                label="Keyword"
                placeholder="Words in the comment"
                value={draft.q}
                onChangeText={(q) => set({ q })}
              />
              <FilterSwitch label="Also search the answers" {...bind('inAnswers')} />
            </Field>
            <View className="flex-row flex-wrap gap-3">
              <SurveyPicker withArchived label="Survey" {...RECORD_PICKER} {...bind('survey')} />
              <PlaceFilters filter={draft} onChange={set} {...RECORD_PICKER} />
            </View>
            <View className="flex-row gap-3">
              <Picker
                label="Lowest score"
                noneLabel="Any"
                options={SCORES}
                className="flex-1"
                {...bind('minScore')}
              />
              <Picker
                label="Highest score"
                noneLabel="Any"
                options={SCORES}
                className="flex-1"
                {...bind('maxScore')}
              />
            </View>
            <Field label="Comment">
              <SegmentedControl label="Comment" options={COMMENTS} {...bind('hasComment')} />
            </Field>
            <DateField label="From" max={draft.to} {...bind('from')} />
            <DateField label="To" min={draft.from} {...bind('to')} />
          </>
        );
      }}
    </FilterSheet>
  );
}
