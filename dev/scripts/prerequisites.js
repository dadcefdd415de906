import net from "node:net";
import which from "which";
import { LOOPBACK_HOST } from "../emulatorSettings";

const PREREQUISITES = [
  { command: "java", name: "Java" },
  { command: "firebase", name: "The Firebase CLI" },
];

export function assertPrerequisitesInstalled() {
  for (const { command, name } of PREREQUISITES) {
    if (!which.sync(command, { nothrow: true })) {
      throw new Error(`${name} is required, but \`${command}\` is not on PATH. See README.md.`);
    }
  }
}

export function isPortInUse(port) {
  return new Promise((resolve) => {
    const socket = net.connect(port, LOOPBACK_HOST);
    socket.on("error", () => resolve(false));
    socket.on("connect", () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function assertPortFree(port, serverName) {
  if (await isPortInUse(port)) {
    throw new Error(
      `Port ${port} is in use, and ${serverName} needs it. Stop the process that has it.`,
    );
  }
}
