// A browser may keep the filled page in memory, where Back would show it to the next person.
addEventListener('pagehide', () => document.forms[0].reset());
addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
