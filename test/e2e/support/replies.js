// Calls that the server carries out, and whose reply comes late or never.

// Long enough for a reply to have moved or signed in the user, if it was going to.
const SETTLE_MS = 1500;

/** `carriedOut` resolves once the server has acted, and `deliver()` hands the phone the reply. */
export async function holdReply(phone, action) {
  let keep;
  const carriedOut = new Promise((resolve) => {
    keep = resolve;
  });
  await phone.intercept(action, async (route) => keep({ route, response: await route.fetch() }));
  return {
    carriedOut,
    async deliver() {
      const { route, response } = await carriedOut;
      await route.fulfill({ response });
      await phone.page.waitForTimeout(SETTLE_MS);
    },
  };
}

export const loseReply = (phone, action) =>
  phone.intercept(action, (route) => route.fetch().then(() => route.abort()));
