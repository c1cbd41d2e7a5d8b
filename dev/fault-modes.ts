export const FAULT_MODES = ['working', 'slow', 'failing', 'hanging'] as const;

export type FaultMode = (typeof FAULT_MODES)[number];

export const SLOW_DELAY_MS = 3000;

/** Resolves at once, resolves after a delay, rejects, or never settles. */
export async function simulateFault(mode: FaultMode): Promise<void> {
  if (mode === 'failing') throw new Error('simulated fault: mode is "failing"');
  if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  if (mode === 'hanging') await new Promise(() => {});
}
