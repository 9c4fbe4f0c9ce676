import { createConflictStorage } from "../../apps/mobile/src/components/conflicts/testing/conflictLesson";
import { advanceClock } from "../support/device";
import { expect, test } from "../support/fixtures";
import { openLiveBoard } from "../support/timingSteps";

test("To check", async ({ openApp, captureState }) => {
  const storage = await createConflictStorage(Date.now());
  const page = await openApp({ events: [], storageEntries: [...storage.entries] });
  await openLiveBoard(page);
  await captureState(page, "conflicts-board");

  await page.getByRole("button", { name: /to check/i }).click();
  await expect(page.getByText("Two tablets stopped Leo")).toBeVisible();
  await captureState(page, "conflicts-list");

  await page.getByRole("button", { name: "Help" }).click();
  await captureState(page, "conflicts-help");
  await page.getByRole("button", { name: "Close" }).last().click();

  async function answerQuestions(count: number): Promise<void> {
    for (let index = 0; index < count; index++) {
      await advanceClock(page, 1000);
      await page
        .getByRole("button", { name: /: (Keep|Count)/ })
        .first()
        .click();
    }
  }
  await answerQuestions(4);
  await captureState(page, "conflicts-answered");

  await answerQuestions(3);
  await expect(page.getByRole("heading", { name: "Nothing to check" })).toBeVisible();
  await captureState(page, "conflicts-empty");
});
