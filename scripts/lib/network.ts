import { once } from "node:events";
import { connect, createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { pipeline } from "node:stream";

export const loopback = "127.0.0.1";

const virtualAdapter = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun|tailscale|wg)/i;

/** This computer's address on the Wi-Fi or cable that a phone shares, or loopback with neither. */
export function ownAddress(adapters = networkInterfaces()) {
  const shared = Object.entries(adapters)
    .flatMap(([name, addresses = []]) => (virtualAdapter.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === "IPv4" && !internal);
  return shared?.address ?? loopback;
}

/** Makes a server that listens only on loopback answer on the same port of `address`. */
export async function relay(address: string, port: number) {
  const server = createServer((caller) => {
    // A broken connection closes both ends, and there is nothing more to do about it.
    pipeline(caller, connect(port, loopback), caller, () => {});
  });
  await once(server.listen(port, address), "listening");
}
