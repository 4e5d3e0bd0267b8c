import { surveysApi } from '@/data/api/surveys';
import { keptOffline } from '@/data/queries/offline';
import { useCollection } from '@/hooks/use-paged-list';
import { useRead, useRecord } from '@/hooks/use-read';
import { showRecord, useSaveRecord, useWrite } from '@/hooks/use-write';

export const useSurveys = (query, options) => useCollection('surveys', surveysApi, query, options);

export const useSurvey = (id) => useRecord('surveys', surveysApi, id);

export const useSaveSurvey = () => useSaveRecord('surveys', surveysApi);

const useRotation = (rotate) =>
  useWrite(rotate, {
    refreshes: ['surveys'],
    onSuccess: (survey) => showRecord('surveys', survey),
  });

export const useRotateKey = () => useRotation(surveysApi.rotateKey);

export const useRotateForm = () => useRotation(surveysApi.rotateForm);

export const usePosterKey = ({ id, intakeKey, formCode }) =>
  useRead({
    queryKey: ['surveys', 'poster key', intakeKey, formCode],
    queryFn: () => surveysApi.posterKey(id),
  });

const hasAny = async (query) => (await surveysApi.list({ ...query, limit: 1 })).items.length > 0;

/** Archived surveys count, since their answers stay in the figures. Undefined until known. */
export function useHasSurveys() {
  const queryKey = ['surveys', 'any'];
  return useRead({
    queryKey,
    queryFn: async () => (await hasAny()) || hasAny({ archived: true }),
    ...keptOffline(queryKey, { pinned: true }),
  }).data;
}
