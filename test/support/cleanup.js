const stacks = new WeakMap();

/** Like `t.after`, but last in, first out: sockets close before servers, servers before storage. */
export function onCleanup(t, step) {
  if (!stacks.has(t)) {
    stacks.set(t, []);
    t.after(async () => {
      const failures = [];
      for (const undo of stacks.get(t).reverse()) {
        try {
          await undo();
        } catch (error) {
          failures.push(error);
        }
      }
      if (failures.length > 0) throw failures[0];
    });
  }
  stacks.get(t).push(step);
}
