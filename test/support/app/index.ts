export { waitUntilIdle } from "./appProcess";
export { fillFields, pressControl } from "./interactions";
export {
  firePushMessage,
  goOffline,
  goOnline,
  renderApp,
  restartApp,
  returnToForeground,
} from "./renderApp";
export { setUpAppTests } from "./setUpAppTests";
