import { LIMITS } from '@domain/limits';
import { http, path } from '@/data/api/http';

export const chatLinksApi = {
  list: () => http.get('/me/chat-links'),
  channels: () => http.get('/me/chat-channels', { limit: LIMITS.page }),
  issueCode: (platform) => http.post(path`/me/chat-links/${platform}`),
  unlink: (platform) => http.delete(path`/me/chat-links/${platform}`),
};
