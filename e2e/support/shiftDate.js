/** Runs in the page. Unlike Playwright's clock, it leaves timers and `performance.now` alone. */
export function shiftDate(offsetMs) {
  const SystemDate = Date;
  window.Date = class extends SystemDate {
    static now() {
      return SystemDate.now() + offsetMs;
    }

    constructor(...values) {
      super(...(values.length > 0 ? values : [SystemDate.now() + offsetMs]));
    }
  };
}
