/** Aborts on SIGTERM or Ctrl-C, in place of ending the process. Repeats are ignored: npm and tsx each relay one. */
export function stopSignal(): AbortSignal {
  const controller = new AbortController();
  for (const name of ['SIGTERM', 'SIGINT']) process.on(name, () => controller.abort());
  return controller.signal;
}
