// A shared tablet. Each answer goes to its disk first, and leaves once the server has it.
const THANKS_MS = 4000;
const IDLE_MS = 60000;
const RETRY_MS = 15000;
const form = document.forms[0];
const thanks = document.getElementById('thanks');
const noScore = document.getElementById('no-score');
// Answers for a closed form or site, which are tried again when the page is next opened.
const unwanted = new Set();
let timer;
let flushing;

// Browsers give these only over HTTPS and on localhost.
if (navigator.serviceWorker) {
  const html = `<!doctype html>${document.documentElement.outerHTML}`;
  const copy = new Response(html, { headers: { 'content-type': 'text/html' } });
  caches.open('kiosk').then((cache) => cache.put(location.href, copy));
  navigator.serviceWorker.register('kiosk-worker.js').catch(() => {});
}

const outbox = (act) =>
  new Promise((resolve, reject) => {
    const opening = indexedDB.open(`kiosk-${form.dataset.outbox}`);
    opening.onupgradeneeded = () => opening.result.createObjectStore('answers');
    opening.onerror = reject;
    opening.onsuccess = () => {
      const tx = opening.result.transaction('answers', 'readwrite', { durability: 'strict' });
      const request = act(tx.objectStore('answers'));
      tx.oncomplete = () => resolve(request.result);
      tx.onabort = reject;
      opening.result.close();
    };
  });

// A wrong clock or a withdrawn reason costs the answer that part, and no more.
const SPARED = [[], ['reasons'], ['answeredAt'], ['reasons', 'answeredAt']];

async function send(answer) {
  let reply;
  for (const names of SPARED) {
    const body = new URLSearchParams(answer);
    for (const name of names) body.delete(name);
    const signal = AbortSignal.timeout?.(RETRY_MS);
    reply = await fetch(location.pathname, { method: 'POST', body, signal });
    // A Wi-Fi sign-in page also answers 200.
    if (reply.url.endsWith(`${location.pathname}/thanks`))
      await outbox((kept) => kept.delete(body.get('requestId')));
    if (reply.status !== 422) break;
  }
  return reply.status;
}

async function flush() {
  if (flushing) return;
  flushing = true;
  try {
    for (const answer of await outbox((kept) => kept.getAll())) {
      if (unwanted.has(answer)) continue;
      const status = await send(answer);
      if (status === 404) unwanted.add(answer);
      if (status >= 429) break;
    }
  } catch {
    // Still offline.
  }
  flushing = false;
}

function reset() {
  form.reset();
  form.hidden = false;
  thanks.hidden = noScore.hidden = true;
  scrollTo(0, 0);
}

function resetIn(ms) {
  clearTimeout(timer);
  timer = setTimeout(reset, ms);
}

form.oninput = () => resetIn(IDLE_MS);
thanks.querySelector('a').onclick = (event) => {
  event.preventDefault();
  resetIn(0);
};

form.onsubmit = async (event) => {
  event.preventDefault();
  noScore.hidden = form.score.value !== '';
  if (!noScore.hidden) return scrollTo(0, 0);
  if (form.hidden) return;
  form.hidden = true;
  const id = crypto.getRandomValues(new Uint32Array(4)).join('-');
  form.requestId.value = id;
  const answer = new URLSearchParams(new FormData(form));
  const time = 'untimed' in form.dataset ? '' : `&answeredAt=${new Date().toISOString()}`;
  try {
    await outbox((kept) => kept.put(answer + time, id));
  } catch {
    return form.submit();
  }
  form.reset();
  thanks.hidden = false;
  thanks.focus();
  resetIn(THANKS_MS);
  // Sent at once, it is dated by the server's clock, which is the better one.
  if ((await send(answer).catch(() => {})) === 404) location.reload();
};

addEventListener('online', flush);
setInterval(flush, RETRY_MS);
flush();
