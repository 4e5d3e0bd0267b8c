import { chatLinksApi } from '@/data/api/chat-links';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';

const KEY = ['chat-links'];
// A code is posted in chat, which no socket event announces.
const POLL_MS = 3_000;

async function readChat() {
  // In this order, so that the channels say whether a link made just now is in them.
  const links = (await chatLinksApi.list()).items;
  return { links, channels: (await chatLinksApi.channels()).items };
}

/** The member's linked accounts, and the channels in which they could be mentioned. */
export const useOwnChat = ({ isAwaited = false } = {}) =>
  useRead({ queryKey: KEY, queryFn: readChat, refetchInterval: isAwaited && POLL_MS });

export const useLinkCode = () => useWrite(chatLinksApi.issueCode);

export const useUnlink = () => useWrite(chatLinksApi.unlink, { refreshes: KEY });
