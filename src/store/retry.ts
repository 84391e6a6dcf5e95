import type { StoreContext } from './state';
import { showError } from './toasts';

/** Long enough for a transient lock to end, and for the first toast to be read. */
const RETRY_DELAY_MS = 800;

/** Runs `write`, once more if it fails, and shows the toasts for that. Returns whether it succeeded. */
export async function writeWithRetry(context: StoreContext, write: () => Promise<void>): Promise<boolean> {
  try {
    await write();
    return true;
  } catch (error) {
    showError(context, error, "Couldn't save. Trying again…");
  }

  await context.services.clock.sleep(RETRY_DELAY_MS);
  try {
    await write();
    context.setState({ toast: { text: 'Saved' } });
    return true;
  } catch (error) {
    showError(context, error, "Couldn't save. Nothing was changed.");
    return false;
  }
}
