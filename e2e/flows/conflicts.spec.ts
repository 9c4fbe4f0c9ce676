import { buildEvent, buildEventData, buildRun, buildRunner } from "@waypick/fakes";

import { advanceClock } from "../support/device";
import { openDashboard } from "../support/eventsSteps";
import { expect } from "../support/fixtures";
import { getButton, getVisibleText, joinSession, startHosting, test } from "../support/syncSteps";
import { finishRun } from "../support/timingSteps";

test("two tablets stop one runner, and the teacher answers with one tap", async ({
  openApp,
  openDevice,
  hostPort,
  link,
}) => {
  const startedAt = Date.now() - 60_000;
  const lesson = buildEventData({
    event: buildEvent({ startedAt }),
    runners: [buildRunner({ readySince: startedAt })],
    runs: [buildRun({ decisionStartAt: startedAt, chosenAt: startedAt })],
  });
  const [host, helper] = await Promise.all([
    openApp({ events: [lesson], storageEntries: hostPort.storageEntries }),
    openDevice(),
  ]);
  await openDashboard(host, "Riverside Park");
  const details = await startHosting(host);
  await getButton(host, "Timing").click();
  await joinSession(helper, { ...details, address: link.address });

  link.setState("down");
  await finishRun(helper, "Ana");
  await Promise.all([host, helper].map((page) => advanceClock(page, 600_000)));
  await finishRun(host, "Ana");
  link.setState("up");

  await getButton(host, "1 run to check").click();
  await expect(getVisibleText(host, /^Two tablets stopped Ana: /)).toBeVisible();
  await getButton(host, /^Ana: (Keep|Use) \d:\d\d$/).click();

  await expect(host.getByRole("heading", { name: "Nothing to check" })).toBeVisible();
});
