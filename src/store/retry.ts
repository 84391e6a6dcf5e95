import type { StoreContext } from './state';

/** Long enough for a transient lock to end, and for the first toast to be read. */
const RETRY_DELAY_MS = 800;

/** Runs `write`, once more if it fails, and shows the toasts for that. Returns whether it succeeded. */
export async function writeWithRetry(
  { services, setState }: StoreContext,
  write: () => Promise<void>,
): Promise<boolean> {
  try {
    await write();
    return true;
  } catch (error) {
    services.system.logError(error);
    setState({ toast: { text: "Couldn't save. Trying again…", isError: true } });
  }

  await services.clock.sleep(RETRY_DELAY_MS);
  try {
    await write();
    setState({ toast: { text: 'Saved' } });
    return true;
  } catch (error) {
    services.system.logError(error);
    setState({ toast: { text: "Couldn't save. Nothing was changed.", isError: true } });
    return false;
  }
}
