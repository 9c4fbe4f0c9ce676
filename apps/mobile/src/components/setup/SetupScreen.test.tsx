import { act, screen } from "@testing-library/react-native";
import { buildCourse, createTestId } from "@waypick/fakes";
import { DeviceEventEmitter, Platform } from "react-native";

import {
  ANA,
  buildActiveRun,
  buildLesson,
  LEO,
  MIA,
  PHONE,
  setWindowSize,
} from "../../testing/boardSteps";
import { pressButton, renderApp, TEST_NOW } from "../../testing/renderApp";
import { readStoredEvents } from "../../testing/storedEvents";
import {
  commitArrivingRun,
  fillField,
  listRunnerNames,
  listRunnerRows,
  openNewEvent,
  openSetup,
  PASTE_BOX,
  pressColumnRole,
} from "./testing/setupSteps";

const lessonWithRun = buildLesson({ runs: [buildActiveRun(ANA, 400, { finishedAt: TEST_NOW })] });

describe("pasting runners", () => {
  it("adds one runner per non-blank line, with no group where the line has none", async () => {
    await openNewEvent();

    await fillField(PASTE_BOX, "Ana;6B\nLeo;6B\n\nMia");
    await pressButton("Add 3 runners");

    expect(listRunnerRows()).toEqual(["Ana, 6B", "Leo, 6B", "Mia, No group"]);
  });

  it("flags a duplicate and lets it be kept", async () => {
    await openNewEvent();

    await fillField(PASTE_BOX, "Leo\nLeo");

    expect(listRunnerRows()).toEqual(["Leo, No group", "Leo, Duplicate, No group"]);
    expect(screen.getByRole("button", { name: "Add 2 runners" })).toBeEnabled();
  });

  it("adds only the new runners of an updated list", async () => {
    await openSetup(buildLesson());
    await pressButton("Add more runners");

    await fillField(PASTE_BOX, "Ana\nLeo\nTom");
    await pressButton("Skip those already listed");
    await pressButton("Add 1 runner");

    expect(listRunnerNames()).toEqual(["Ana", "Leo", "Mia", "Tom"]);
  });

  it("asks for the columns of a headerless table", async () => {
    await openNewEvent();
    await fillField(PASTE_BOX, "Ana;04/03/2014;6B");

    await pressButton("Choose columns");
    await pressColumnRole("Column 3", "Group");
    await pressButton("Use these columns");

    expect(listRunnerRows()).toEqual(["Ana, 6B"]);
  });

  it("lets an over-long name be shortened in the preview", async () => {
    await openNewEvent();
    await fillField(PASTE_BOX, "x".repeat(61));
    expect(screen.getByRole("button", { name: "Add 1 runner" })).toBeDisabled();

    await pressButton("Shorten");
    await fillField("Name", "Xavier");
    await pressButton("Done");
    await pressButton("Add 1 runner");

    expect(listRunnerNames()).toEqual(["Xavier"]);
  });

  it("names a row that holds more than a name", async () => {
    await openNewEvent();

    await fillField(PASTE_BOX, "Ana 6B");

    expect(screen.getByText(/^“Ana 6B” may not be just a name/)).toBeOnTheScreen();
  });

  it("says how many runners are too many, and keeps the text", async () => {
    const text = "Ana\n".repeat(203);
    await openNewEvent();

    await fillField(PASTE_BOX, text);

    expect(screen.getByText(/^3 runners too many/)).toBeOnTheScreen();
    expect(screen.getByLabelText(PASTE_BOX).props.value).toBe(text);
  });
});

describe("the runner list", () => {
  it("edits a runner", async () => {
    await openSetup(buildLesson());

    await pressButton(/^Edit Leo/);
    await fillField("Group", "6C");
    await pressButton("Done");

    expect(listRunnerRows()).toContain("Leo, 6C");
  });

  it("restores a deleted runner with Undo", async () => {
    await openSetup(buildLesson());
    await pressButton("Delete Leo");
    expect(listRunnerNames()).toEqual(["Ana", "Mia"]);

    await pressButton("Undo");

    expect(listRunnerNames()).toEqual(["Ana", "Leo", "Mia"]);
  });

  it("restores both runners after two deletions in a row", async () => {
    await openSetup(buildLesson());
    await pressButton("Delete Leo");
    await pressButton("Delete Mia");

    await pressButton("Undo");
    await pressButton("Undo");

    expect(listRunnerNames()).toEqual(["Ana", "Leo", "Mia"]);
  });

  it("moves a runner to a typed position", async () => {
    await openSetup(buildLesson());
    await pressButton("Reorder");

    await pressButton("Move Mia, now at 3");
    await fillField("Position in the list", "1");
    await pressButton("Move");

    expect(listRunnerNames()).toEqual(["Mia", "Ana", "Leo"]);
  });

  it("refuses to delete a runner who has runs", async () => {
    await openSetup(lessonWithRun);

    await pressButton("Delete Ana");

    expect(screen.getByText("Ana can’t be deleted")).toBeOnTheScreen();
  });
});

describe("courses", () => {
  it("prefills a new course from the previous one, with a worked example", async () => {
    await openSetup(buildLesson());
    await pressButton("Courses", "tab");

    await pressButton("Add course C");

    expect(screen.getByLabelText("Points")).toHaveDisplayValue("100");
    expect(screen.getByText("70 pts")).toBeOnTheScreen();
  });

  it("shows an error beside an invalid field and keeps its text", async () => {
    await openNewEvent();
    await pressButton("Courses", "tab");
    await pressButton("Add course A");

    await fillField("Points", "1001");
    await pressButton("Add course");

    expect(screen.getByText("Enter a whole number from 0 to 1000.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Points")).toHaveDisplayValue("1001");
  });

  it("offers no thirteenth course", async () => {
    const courses = Array.from({ length: 12 }, (_, order) =>
      buildCourse({ id: createTestId(1000 + order), label: `${order}`, order }),
    );
    await openSetup(buildLesson({ courses }));

    await pressButton("Courses", "tab");

    expect(screen.getByText(/^An event holds 12 courses/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Add course/)).toBeNull();
  });

  it("refuses to delete a course that has runs", async () => {
    await openSetup(lessonWithRun);
    await pressButton("Courses", "tab");

    await pressButton(/^Course A,/);
    await pressButton("Delete course");

    expect(screen.getByText("Course A can’t be deleted")).toBeOnTheScreen();
  });
});

describe("saving", () => {
  it("stores an incomplete event as a draft and opens its dashboard", async () => {
    const platform = await openNewEvent();

    await pressButton("Save");

    expect(screen.getByText(/Add at least one runner/)).toBeOnTheScreen();
    expect(await readStoredEvents(platform)).toMatchObject([{ event: { status: "draft" } }]);
  });

  it("offers to add pasted text that is not added yet", async () => {
    const platform = await openNewEvent();
    await fillField(PASTE_BOX, "Ana");

    await pressButton("Save");
    await pressButton("Add and save");

    expect(await readStoredEvents(platform)).toMatchObject([
      { runners: [{ displayName: "Ana", group: null }] },
    ]);
  });

  it("requires a name", async () => {
    const platform = await openNewEvent();
    await fillField("Event name", " ");

    await pressButton("Save");

    expect(screen.getByText("Give this event a name.")).toBeOnTheScreen();
    expect(await readStoredEvents(platform)).toEqual([]);
  });

  it("opens the Scoring tab when its field is invalid", async () => {
    await openNewEvent();
    await pressButton("Scoring", "tab");
    await fillField("Grade maximum", "");
    await pressButton("Runners", "tab");

    await pressButton("Save");

    expect(screen.getByText("Enter a whole number from 1 to 1000.")).toBeOnTheScreen();
  });

  it("stores a change that rescores runs only once it is confirmed", async () => {
    const platform = await openSetup(lessonWithRun);
    await pressButton("Courses", "tab");
    await pressButton(/^Course A,/);
    await fillField("Points", "80");
    await pressButton("Done");

    await pressButton("Save");
    const [configBefore] = await readStoredEvents(platform);
    await pressButton("Save and rescore");
    const [configAfter] = await readStoredEvents(platform);

    expect([configBefore.courses[0].points, configAfter.courses[0].points]).toEqual([100, 80]);
  });

  it("puts back a deleted runner whose run arrived before Save", async () => {
    const platform = await openSetup(buildLesson());
    await pressButton("Delete Leo");
    await commitArrivingRun(buildActiveRun(LEO, 10));

    await pressButton("Save");

    expect(screen.getByText("Leo can’t be deleted")).toBeOnTheScreen();
    await pressButton("Close");
    expect(listRunnerNames()).toEqual(["Ana", "Leo", "Mia"]);
    expect(await readStoredEvents(platform)).toMatchObject([{ runners: [ANA, LEO, MIA] }]);
  });

  it("offers to rename an event made for another class", async () => {
    setWindowSize(PHONE);
    await renderApp({ events: [lessonWithRun] });

    await pressButton("Actions for Riverside Park");
    await pressButton(/^Same courses, another class/);

    expect(screen.getByLabelText("Event name")).toHaveDisplayValue("Riverside Park");
  });

  it("creates an event with the same courses for another class", async () => {
    const platform = await renderApp({ events: [lessonWithRun] });
    await pressButton("Actions for Riverside Park");
    await pressButton(/^Same courses, another class/);

    await fillField(PASTE_BOX, "Tom");
    await pressButton("Add 1 runner");
    await pressButton("Save");

    const configs = await readStoredEvents(platform);
    expect(configs.find(({ event }) => event.sourceEventId !== null)).toMatchObject({
      event: { status: "ready" },
      runners: [{ displayName: "Tom" }],
      courses: [{ label: "A" }, { label: "B" }],
    });
  });
});

describe("leaving", () => {
  it("does not ask when nothing changed", async () => {
    await openSetup(buildLesson());

    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Edit setup" })).toBeOnTheScreen();
  });

  it("keeps the draft when the teacher keeps editing", async () => {
    await openNewEvent();

    await pressButton("Back");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Event name")).toHaveDisplayValue("Park");
  });

  it("stores nothing when the teacher discards", async () => {
    const platform = await openNewEvent();

    await pressButton("Back");
    await pressButton("Discard");

    expect(screen.getByText("No events yet")).toBeOnTheScreen();
    expect(await readStoredEvents(platform)).toEqual([]);
  });

  // Navigation listens to the native event itself, which only Android's BackHandler receives.
  (Platform.OS === "android" ? it : it.skip)("asks on Android's back button", async () => {
    await openNewEvent();

    act(() => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("asks before Android's back button closes an edited form", async () => {
    const platform = await openSetup(buildLesson());
    await pressButton(/^Edit Leo/);
    await fillField("Name", "Léo");

    act(() => void platform.backButton.press());

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

it.each([
  ["Runners", "Adding your runners"],
  ["Courses", "Setting your courses"],
  ["Scoring", "Grades and the session limit"],
])("opens the help of the %s tab", async (tab, expectedTitle) => {
  await openNewEvent();
  await pressButton(tab, "tab");

  await pressButton("Help");

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
