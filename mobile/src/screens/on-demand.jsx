// The screens that a browser fetches only when they are opened. scripts/web/screens.js points their
// routes here.
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { ErrorState, Screen, Skeleton } from '@/components/ui';
import { checkForUpdate } from '@/data/web-app/updates';

/** By folder, and few, since Expo moves whatever two parts share into the first load. */
const PARTS = {
  admin: () => import('./admin-screens'),
  dashboard: () => import('./chart-screens'),
};

const NOT_FETCHED = { message: 'Check your connection, or update if a new version is offered.' };

const useParts = create(() => ({}));

const fetchPart = async (part) => useParts.setState({ [part]: (await PARTS[part]()).default });

export const fetchAllScreens = () => Promise.allSettled(Object.keys(PARTS).map(fetchPart));

function Fetching({ part }) {
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) checkForUpdate();
    else fetchPart(part).catch(() => setHasFailed(true));
  }, [part, hasFailed]);

  return (
    <Screen title={hasFailed ? 'Not loaded' : 'Loading…'}>
      {hasFailed ? (
        <ErrorState error={NOT_FETCHED} onRetry={() => setHasFailed(false)} />
      ) : (
        <Skeleton rows={3} />
      )}
    </Screen>
  );
}

/** `name` is a screen's file, such as 'admin/sites-screen'. */
export function onDemand(name) {
  const [part] = name.split('/');
  return function OnDemand(props) {
    const screens = useParts((parts) => parts[part]);
    if (!screens) return <Fetching part={part} />;
    const screen = screens(`./${name}.jsx`);
    return <screen.default {...props} />;
  };
}
