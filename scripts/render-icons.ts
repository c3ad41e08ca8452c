import { readFile } from "node:fs/promises";
import { chromium } from "@playwright/test";
import { CalendarDays, ChartLine, History, Luggage, Users } from "lucide-static";
import { installChromiumIfMissing, launchOptions } from "./lib/chromium";
import { appFolder } from "./lib/expo";

interface Picture {
  svg: string;
  pixels: number;
  /** How much of the picture's width the drawing takes. */
  fill: number;
  css: string;
}

const assets = `${appFolder}/assets`;
const svg = await readFile(`${assets}/brand/mark.svg`, "utf8");
const white = "div { color: #fff }";
const square = `${white} div { background: #171717 }`;
// The faint rim keeps the tile's shape on a dark screen.
const tile = `${square} div { border-radius: 22.5%; box-shadow: inset 0 0 0 1vw #ffffff24 }`;
const silhouette = `${white} circle { fill: #fff }`;

const pictures: Record<string, Picture> = {
  "brand/icon": { svg, pixels: 1024, fill: 0.64, css: square },
  // Launchers may crop to a circle 61% as wide as the picture.
  "brand/adaptive-foreground": { svg, pixels: 1024, fill: 0.42, css: white },
  "brand/adaptive-monochrome": { svg, pixels: 1024, fill: 0.42, css: silhouette },
  "brand/splash-light": { svg, pixels: 512, fill: 1, css: "div { color: #171717 }" },
  "brand/splash-dark": { svg, pixels: 512, fill: 1, css: white },
  "brand/notification": { svg, pixels: 96, fill: 0.9, css: silhouette },
  "brand/favicon": { svg, pixels: 96, fill: 0.74, css: tile },
  "brand/mark": { svg, pixels: 288, fill: 0.64, css: tile },
};

const tabs = {
  trips: Luggage,
  calendar: CalendarDays,
  balances: ChartLine,
  friends: Users,
  history: History,
};
for (const [tab, icon] of Object.entries(tabs)) {
  for (const [suffix, pixels] of Object.entries({ "": 24, "@2x": 48, "@3x": 72 })) {
    pictures[`tabs/${tab}${suffix}`] = { svg: icon, pixels, fill: 1, css: "" };
  }
}

await installChromiumIfMissing();
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();
for (const [name, picture] of Object.entries(pictures)) {
  await page.setViewportSize({ width: picture.pixels, height: picture.pixels });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center }
      svg { width: ${picture.fill * 100}vw; height: auto }
      ${picture.css}
    </style>
    <div>${picture.svg}</div>`);
  await page.screenshot({ path: `${assets}/${name}.png`, omitBackground: true });
}
await browser.close();
