import type { Preview } from './preview.ts';

/** Opens the Account tab and presses `buttonNames` in turn. */
export async function openAccount(
  preview: Preview,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await preview.openTab('Account');
  for (const buttonName of buttonNames) await preview.pressButton(buttonName);
}

/** A scenario's `show` that presses `buttonNames` from the Account tab and waits for `text`. */
export function showFromAccount(
  buttonNames: (string | RegExp)[],
  text: string | RegExp,
): (preview: Preview) => Promise<void> {
  return async (preview) => {
    await openAccount(preview, ...buttonNames);
    await preview.waitForText(text);
  };
}
