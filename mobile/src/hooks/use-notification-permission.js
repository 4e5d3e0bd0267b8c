import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { PushGateway } from '@/data/push/push-gateway';

const usePermission = create(() => ({ status: null }));

const record = (status) => usePermission.setState({ status });

export async function requestNotificationPermission() {
  const status = await PushGateway.requestPermission();
  record(status);
  return status;
}

/** `status` is null until known, and is read again on return from the system's settings. */
export function useNotificationPermission() {
  useEffect(() => {
    const check = () => PushGateway.getPermission().then(record);
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, []);

  return {
    status: usePermission(({ status }) => status),
    request: requestNotificationPermission,
    openSettings: PushGateway.openSettings,
  };
}
