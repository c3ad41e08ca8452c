import { readFileSync } from "node:fs";
import { expect, expectAccessible, test } from "../support/journey";
import { rowOf } from "../support/leave-screens";
import { newPlanner } from "../support/plans";
import { press } from "../support/trip-screens";

const read = (file: string) => readFileSync(`apps/mobile/${file}`, "utf8");

test("About has the version, who sees what, and every photo's credit", async ({ page, openAs }) => {
  await openAs(await newPlanner(), { path: "/settings" });
  await press(page, "About Leeway");
  await expect(page.getByText(`Version ${JSON.parse(read("package.json")).version}`)).toBeVisible();
  await expect(page.getByText("Never money or leave.")).toBeVisible();

  const credits = [
    ...read("assets/covers/CREDITS.md").matchAll(/^\| \S+\.jpg +\|.+?\| (.+?) +\| (CC[^(|]+)/gm),
  ];
  expect(credits).toHaveLength(12);
  for (const [, author, licence] of credits)
    await expect(page.getByRole("link", { name: `${author} ${licence}` })).toBeVisible();
  await expectAccessible(page);
});

test("the open-source licences load only when they are opened", async ({ page, openAs }) => {
  const fetched: string[] = [];
  page.on("request", (request) => fetched.push(request.url()));
  await openAs(await newPlanner(), { path: "/about" });
  await expect(rowOf(page, "Open-source licences")).toBeVisible();
  expect(fetched.join()).not.toContain("licences");

  await press(page, "Open-source licences");
  await rowOf(page, "@hookform/resolvers").click();
  await expect(page.getByRole("dialog")).toContainText("Permission is hereby granted");
  expect(fetched.join()).toContain("licences");
  await expectAccessible(page);
});
