import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { create } from 'zustand';
import { jobsApi } from '@/data/api/jobs';
import { currentOwner } from '@/stores/session';

const ASK_AGAIN_MS = 500;
const LOST = 'The server no longer knows how this went. Check the result, and try again if needed.';

/** Outside the screens, so that a job is still followed after leaving one and coming back. */
const useStartedJobs = create(() => ({}));

/** Only a refusal ends the wait: the server carries on through an outage or a restart. */
function asItStands(started, { data, error }) {
  const job = data ?? started;
  return job?.state === 'running' && error?.isRefusal
    ? { ...job, state: 'failed', message: LOST }
    : job;
}

/**
 * Follows the job last given to `follow` under this `name`, until `dismiss`. `job` is null when
 * there is none. `onEnd` is called with a job that is done or has failed, and again if the screen
 * comes back to it, so it should only refetch.
 */
export function useJob(name, { onEnd } = {}) {
  const slot = `${currentOwner()}/${name}`;
  const started = useStartedJobs((jobs) => jobs[slot] ?? null);
  const isRunning = ({ state }) => asItStands(started, state)?.state === 'running';
  const result = useQuery({
    queryKey: ['job', started?.id],
    queryFn: () => jobsApi.get(started.id),
    enabled: isRunning,
    refetchInterval: ASK_AGAIN_MS,
  });
  const job = asItStands(started, result);
  const follow = (next) => useStartedJobs.setState({ [slot]: next });

  const endedId = useRef(null);
  useEffect(() => {
    if (!job || job.state === 'running' || job.id === endedId.current) return;
    endedId.current = job.id;
    // The outcome must outlast this query, which is dropped once no screen uses it.
    follow(job);
    onEnd?.(job);
  });

  return { job, isRunning: job?.state === 'running', follow, dismiss: () => follow(null) };
}
