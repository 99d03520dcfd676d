// Gives up on work that may never answer. The work itself is not stopped.

export function withTimeout(promise, ms, makeError) {
  let timer;
  const expiry = new Promise((_, reject) => {
    timer = setTimeout(() => reject(makeError()), ms);
  });
  return Promise.race([promise, expiry]).finally(() => clearTimeout(timer));
}
