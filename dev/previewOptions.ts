/** The preview's query parameters; docs/development.md lists them. */
export interface PreviewOptions {
  sample: string | null;
  seed: number;
  isPersistent: boolean;
  fault: string | null;
  isPermissionDenied: boolean;
  hasAlarmSettings: boolean;
}

/** Reads the options and removes them from the address, so that a reload does not load the sample again. */
export function consumePreviewOptions(): PreviewOptions {
  const parameters = new URLSearchParams(window.location.search);
  function consumeParameter(name: string): string | null {
    const value = parameters.get(name);
    parameters.delete(name);
    return value;
  }
  const options = {
    sample: consumeParameter('sample'),
    seed: Number(consumeParameter('seed') ?? 1),
    isPersistent: consumeParameter('persistence') !== 'off',
    fault: consumeParameter('fault'),
    isPermissionDenied: consumeParameter('permission') === 'denied',
    hasAlarmSettings: consumeParameter('alarms') === 'on',
  };
  const url = new URL(window.location.href);
  url.search = parameters.toString();
  window.history.replaceState(null, '', url);
  return options;
}
