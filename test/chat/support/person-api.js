import { setTimeout as sleep } from 'node:timers/promises';

/** Calls a platform as a person's own client would, waiting out its rate limit. */
export const personApi = (baseUrl, token) =>
  async function call(method, route, body) {
    const response = await fetch(baseUrl + route, {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const answer = await response.json();
    if (response.ok) return answer;
    if (response.status !== 429) {
      const error = new Error(`${method} ${route} answered ${JSON.stringify(answer)}`);
      throw Object.assign(error, { status: response.status });
    }
    await sleep(Number(response.headers.get('retry-after')) * 1000);
    return call(method, route, body);
  };
