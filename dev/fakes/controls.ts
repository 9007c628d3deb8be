export const OUTCOME_OPTIONS = {
  adResult: ['loaded', 'failed', 'offline', 'hangs'],
  trackingConsent: ['granted', 'denied'],
  storeResult: ['success', 'cancelled', 'error'],
  ownership: ['not owned', 'owned'],
} as const;

export type OutcomeName = keyof typeof OUTCOME_OPTIONS;

export type ControlValues = { [Name in OutcomeName]: (typeof OUTCOME_OPTIONS)[Name][number] } & {
  clockOffsetMs: number;
  /** Makes the simulation draw repeatable. */
  fixedRandomValue?: number;
  /** Set while the fake interstitial is on screen. */
  closeInterstitial?(): void;
};

const DEFAULT_VALUES: ControlValues = {
  adResult: 'loaded',
  trackingConsent: 'granted',
  storeResult: 'success',
  ownership: 'not owned',
  clockOffsetMs: 0,
};

/** The state of the fakes, which the dev panel shows and changes. */
export class Controls {
  values: ControlValues;
  private readonly listeners = new Set<() => void>();

  constructor(initialValues: Partial<ControlValues> = {}) {
    this.values = { ...DEFAULT_VALUES, ...initialValues };
  }

  update(changes: Partial<ControlValues>): void {
    this.values = { ...this.values, ...changes };
    this.listeners.forEach(listener => listener());
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
