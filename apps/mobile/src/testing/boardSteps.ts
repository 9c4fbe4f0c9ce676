import { screen } from "@testing-library/react-native";
import {
  buildCourse,
  buildEvent,
  buildEventData,
  buildRun,
  buildRunner,
  createTestId,
} from "@waypick/fakes";
import { Dimensions } from "react-native";

import { pressButton, renderApp, TEST_NOW } from "./renderApp";

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

export const [ANA, LEO, MIA] = ["Ana", "Leo", "Mia"].map((displayName, order) =>
  buildRunner({ id: createTestId(100 + order), displayName, order, readySince: TEST_NOW }),
);

/** A run on course A (5:00) that started `elapsedSec` before `TEST_NOW`. */
export function buildActiveRun(runner, elapsedSec, overrides = {}) {
  const chosenAt = TEST_NOW - elapsedSec * 1000;
  const id = createTestId(10_000 + runner.order);
  return buildRun({ id, runnerId: runner.id, decisionStartAt: chosenAt, chosenAt, ...overrides });
}

/** Ana, Leo and Mia, with courses A and B, ten minutes into a session. */
export function buildLesson({ event = {}, ...overrides } = {}) {
  return buildEventData({
    event: buildEvent({ startedAt: TEST_NOW - 600_000, ...event }),
    runners: [ANA, LEO, MIA],
    courses: [buildCourse(), buildCourse({ id: createTestId(1001), label: "B", order: 1 })],
    ...overrides,
  });
}

export function setWindowSize(size) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

export async function openBoard(data, { size = TABLET, adapters } = {}) {
  setWindowSize(size);
  const platform = await renderApp({ events: [data], adapters });
  if (data.event.status !== "running") await pressButton(new RegExp(`^${data.event.name}`));
  await pressButton(/^Timing/);
  return platform;
}

export function getTile(name) {
  return screen.getByLabelText(new RegExp(`^${name},`));
}
