// zod would otherwise try `new Function`, which the server's content security policy forbids.
// It reads its settings from this global, so that setting them does not load it.
globalThis.__zod_globalConfig = { jitless: true };
