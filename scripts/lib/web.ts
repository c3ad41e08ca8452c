import { once } from "node:events";
import { copyFile } from "node:fs/promises";
import { createServer } from "node:http";
import path from "node:path";
import sirv from "sirv";
import { inApp } from "./expo";

export async function exportWeb(folder: string) {
  console.log("Building the web app…");
  await inApp({ stdio: "pipe" })`expo export --platform web --output-dir ${path.resolve(folder)}`;
  // Hosts with no rewrite rules answer a deep link with this page.
  await copyFile(`${folder}/index.html`, `${folder}/404.html`);
}

export async function serveWeb(folder: string, port: number) {
  const server = createServer(sirv(folder, { single: true })).listen(port, "127.0.0.1");
  await once(server, "listening");
}
