export { waitUntilIdle } from "./appProcess";
export { fillFields, pressControl, shareMessage } from "./interactions";
export { listPollIntervals, runPolls } from "./queryTimers";
export {
  firePushMessage,
  goOffline,
  goOnline,
  receiveLink,
  renderApp,
  renderIdleApp,
  restartApp,
  returnToForeground,
} from "./renderApp";
export { setUpAppTests } from "./setUpAppTests";
