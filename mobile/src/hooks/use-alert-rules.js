import { watchesSurvey } from '@domain/alert-rules';
import { LIMITS } from '@domain/limits';
import { alertRulesApi } from '@/data/api/alert-rules';
import { useCollection } from '@/hooks/use-paged-list';
import { useRead, useRecord } from '@/hooks/use-read';
import { useSaveRecord, useWrite } from '@/hooks/use-write';
import { useMay } from '@/stores/session';

export const useAlertRules = () => useCollection('rules', alertRulesApi);

export const useAlertRule = (id) => useRecord('rules', alertRulesApi, id);

export const useSaveAlertRule = () => useSaveRecord('rules', alertRulesApi);

// Only the list: refetching the deleted rule itself would fail.
export const useDeleteAlertRule = () =>
  useWrite(alertRulesApi.remove, { refreshes: ['rules', 'list'] });

/** True for an admin whose organisation has no rules, and so can never get an alert. */
export const useNeedsFirstRule = () =>
  useRead({
    queryKey: ['rules', 'none'],
    queryFn: async () => (await alertRulesApi.list({ limit: 1 })).items.length === 0,
    enabled: useMay('administer'),
  }).data === true;

/** True for an admin when no rule can fire on this survey's answers. */
export const useIsUnwatched = (survey) =>
  useRead({
    queryKey: ['rules', 'list', 'all'],
    queryFn: () => alertRulesApi.list({ limit: LIMITS.page }),
    enabled: useMay('administer'),
  }).data?.items.every((rule) => !watchesSurvey(rule, survey)) === true;
