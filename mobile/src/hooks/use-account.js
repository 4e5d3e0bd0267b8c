import { accountApi } from '@/data/api/account';
import { beginSession, endSession, updateAccount } from '@/data/session';
import { useWrite } from '@/hooks/use-write';
import { useQueue } from '@/stores/queue';
import { currentOwner, useSession } from '@/stores/session';
import { deviceTimeZone } from '@/utils/dates';

const useEntry = (enter) =>
  useWrite(async (fields) => {
    const serverUrl = fields.serverUrl ?? useSession.getState().serverUrl;
    await beginSession({ ...(await enter({ ...fields, serverUrl })), serverUrl });
  });

export const useSignIn = () => useEntry(accountApi.signIn);

export const useJoin = () => useEntry(accountApi.join);

export const useResetPassword = () => useEntry(accountApi.resetPassword);

export const useSignUp = () =>
  useEntry((fields) =>
    accountApi.signUp({ ...fields, timeZone: deviceTimeZone() }).catch((error) => {
      // The form has no field to correct a zone that the server does not know, so it starts on UTC.
      if (error.fields?.timeZone) return accountApi.signUp(fields);
      throw error;
    }),
  );

export const useSignOut = () =>
  useWrite(() => {
    // A shared phone must be wiped at once, also with no network; an unused token expires.
    accountApi.signOut().catch(() => {});
    return endSession(currentOwner());
  });

export const useUnsentCount = () => useQueue(({ items }) => items.length);

export const useUpdateProfile = () =>
  useWrite(accountApi.update, { onSuccess: (member) => updateAccount({ member }) });

export const useUpdateOrganisation = () =>
  useWrite(accountApi.updateOrganisation, {
    onSuccess: (organisation) => updateAccount({ organisation }),
  });

export const useDeleteAccount = () =>
  useWrite(async () => {
    // The server also closes the socket, which can end the session before this reply is read.
    const owner = currentOwner();
    await accountApi.remove();
    await endSession(owner);
  });
