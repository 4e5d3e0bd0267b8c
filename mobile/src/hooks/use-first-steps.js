import AsyncStorage from '@react-native-async-storage/async-storage';
import { collection } from '@/data/api/collection';
import { queryClient } from '@/data/queries/client';
import { useRead } from '@/hooks/use-read';
import { useMay, useMember } from '@/stores/session';

const HIDDEN = ['first steps hidden'];

const firstOf = async (name, limit = 1) => (await collection(name).list({ limit })).items;
const hasNo = async (name) => (await firstOf(name)).length === 0;

/** Asked again whenever records of that kind change, until the step is done. */
const useIsLeft = (kind, queryFn, shows) =>
  useRead({
    queryKey: [kind, 'first step'],
    queryFn,
    enabled: ({ state }) => shows && state.data !== false,
  }).data;

/** `left` names the steps that remain once there is a survey. `hide` ends them on this device. */
export function useFirstSteps() {
  const isAdmin = useMay('administer');
  const storageKey = `first-steps-hidden/${useMember().userId}`;
  const hidden = useRead({
    queryKey: HIDDEN,
    queryFn: async () => (await AsyncStorage.getItem(storageKey)) !== null,
    enabled: isAdmin,
  });
  const wanted = isAdmin && hidden.data === false;
  const surveys = useRead({
    queryKey: ['surveys', 'first step'],
    queryFn: () => firstOf('surveys'),
    enabled: wanted,
  });
  const surveyId = surveys.data?.[0]?.id;
  const shows = wanted && Boolean(surveyId);
  const isAlone = async () => (await firstOf('members', 2)).length < 2 && hasNo('invites');
  const steps = {
    share: useIsLeft('kpis', () => hasNo('responses'), shows),
    alerts: useIsLeft('rules', () => hasNo('alert-rules'), shows),
    team: useIsLeft('invites', isAlone, shows),
  };

  function hide() {
    queryClient.setQueryData(HIDDEN, true);
    // On a full device the card only comes back.
    AsyncStorage.setItem(storageKey, 'yes').catch(() => {});
  }
  return { left: Object.keys(steps).filter((name) => shows && steps[name]), surveyId, hide };
}
