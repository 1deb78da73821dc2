// redux-persist has no way to stop its write timers, which would keep Jest running.
const intervalIds = [];
const originalSetInterval = global.setInterval;
const originalClearInterval = global.clearInterval;

global.setInterval = (...parameters) => {
  const intervalId = originalSetInterval(...parameters);
  intervalIds.push(intervalId);
  return intervalId;
};

afterAll(() => intervalIds.forEach(originalClearInterval));
