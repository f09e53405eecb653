// The instances' PAYMENT_GATEWAY_MODULE. It injects the faults that must originate inside the server
// process, when the parent asks for them by IPC.
import fs from "node:fs/promises";
import { syncBuiltinESMExports } from "node:module";

import gateway from "../fakes/paymentProvider/gatewayModule";

/** Each is triggered once, by the next call of its `method`. */
const armedFaults = [];
/** While set, writes to media storage fail with this code and leave a partial file. */
let storageErrorCode = null;

process.on("message", (message) => {
  if (message.gatewayFault) armedFaults.push(message.gatewayFault);
  else storageErrorCode = message.storageErrorCode;
});
// Exits if the parent process crashes.
process.on("disconnect", () => process.exit(1));

const { copyFile } = fs;
fs.copyFile = async (source, destination) => {
  if (!storageErrorCode) return copyFile(source, destination);
  await fs.writeFile(destination, "partial content");
  throw Object.assign(new Error(`${storageErrorCode}: injected fault`), {
    code: storageErrorCode,
    syscall: "copyfile",
  });
};
syncBuiltinESMExports();

function takeArmedFault(method) {
  const index = armedFaults.findIndex((fault) => fault.method === method);
  return index === -1 ? undefined : armedFaults.splice(index, 1)[0];
}

function wrapMethod(method) {
  return async (input) => {
    const fault = takeArmedFault(method);
    if (!fault) return gateway[method](input);

    if (fault.effect !== "timeoutBefore") await Promise.allSettled([gateway[method](input)]);
    // The provider's call has taken effect, and the server has not committed its result.
    if (fault.effect === "killAfter") process.kill(process.pid, "SIGKILL");
    process.send({ triggeredFault: fault });
    return new Promise(() => {});
  };
}

export default {
  ...gateway,
  createPayment: wrapMethod("createPayment"),
  getPayment: wrapMethod("getPayment"),
  cancelPayment: wrapMethod("cancelPayment"),
  createRefund: wrapMethod("createRefund"),
};
