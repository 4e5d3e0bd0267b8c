import { View } from 'react-native';
import { responseQuery } from '@domain/inputs/queries';
import { scoresOf } from '@domain/kpi';
import { FilterSheet } from '@/components/lists/filter-controls';
import { SIDE_BY_SIDE, SitePicker, SurveyPicker } from '@/components/pickers/record-pickers';
import {
  DateField,
  Field,
  Picker,
  SearchField,
  SegmentedControl,
  Text,
  Toggle,
} from '@/components/ui';
import { prefetchFeed } from '@/hooks/use-responses';
import { idsOf, NO_FEED_FILTER, useFeedFilter } from '@/stores/filters';

const SCORES = scoresOf('nps').map((score) => ({ value: score, label: String(score) }));
const COMMENTS = [
  { value: null, label: 'Any' },
  { value: true, label: 'Has comment' },
  { value: false, label: 'No comment' },
];
const IN_ANSWERS = 'Also search the answers';
const RECORD_PICKER = { withArchived: true, noneLabel: 'Any', className: SIDE_BY_SIDE };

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
    const chosen = { ...draft, q, inAnswers: q && draft.inAnswers ? true : null };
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
              <View className="min-h-11 flex-row items-center gap-3 px-1">
                <Text className="flex-1">{IN_ANSWERS}</Text>
                <Toggle
                  label={IN_ANSWERS}
                  value={Boolean(draft.inAnswers)}
                  onChange={(inAnswers) => set({ inAnswers })}
                />
              </View>
            </Field>
            <View className="flex-row flex-wrap gap-3">
              <SurveyPicker label="Survey" {...RECORD_PICKER} {...bind('survey')} />
              <SitePicker label="Site" {...RECORD_PICKER} {...bind('site')} />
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
