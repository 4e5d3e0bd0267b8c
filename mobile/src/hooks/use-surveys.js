import { surveysApi } from '@/data/api/surveys';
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
