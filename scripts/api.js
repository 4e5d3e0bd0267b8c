/** A caller of the server's API that gives the reply's body, and throws on any refusal. */
export const apiAt = (url, token) => async (method, route, body) => {
  const response = await fetch(url + route, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${route} answered ${response.status}: ${text}`);
  return text && JSON.parse(text);
};
