export { waitUntilIdle } from "./appProcess";
export {
  firePushMessage,
  goOffline,
  goOnline,
  renderApp,
  restartApp,
  returnToForeground,
} from "./renderApp";
export { setUpAppTests } from "./setUpAppTests";
