// The app's timers, such as cache expiry and print timeouts, would keep Jest from exiting.
const startTimer = setTimeout;
const timers = [];

globalThis.setTimeout = (...timerArguments) => {
  const timer = startTimer(...timerArguments);
  timers.push(new WeakRef(timer));
  return timer;
};

afterAll(() => timers.forEach((timer) => clearTimeout(timer.deref())));
