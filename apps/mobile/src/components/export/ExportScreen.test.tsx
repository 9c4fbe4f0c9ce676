import { screen } from "@testing-library/react-native";
import {
  createFakeAdapters,
  createLiveLesson,
  createReferenceLesson,
  createTestId,
} from "@waypick/fakes";

import { pressButton, renderApp, TEST_NOW } from "../../testing/renderApp";

const COMMA_DEVICE = {
  ...createFakeAdapters(TEST_NOW).deviceInfo,
  getLocale: () => ({ languageCodes: ["en"], decimalSeparator: "," }),
};

async function openResults({ data = createReferenceLesson(), adapters } = {}) {
  const platform = await renderApp({ events: [data], adapters });
  await pressButton(new RegExp(`^${data.event.name}, `));
  await pressButton("Results");
  return platform;
}

async function openExport(options) {
  const platform = await openResults(options);
  await pressButton("Export");
  return platform;
}

it("shares the class report by default", async () => {
  const { output } = await openExport();

  await pressButton("Share PDF");

  expect(output.pdfs).toEqual([
    {
      fileName: "Riverside-Park_2027-01-12_results.pdf",
      html: expect.stringContaining("Noah Cohen"),
    },
  ]);
});

it("writes a CSV with the device's decimal separator", async () => {
  const { output } = await openExport({ adapters: { deviceInfo: COMMA_DEVICE } });

  await pressButton(/One row per runner/, "radio");
  await pressButton("Share CSV");

  expect(output.textFiles[0].text).toContain("Ana Silva;6B;Present;12,2;");
});

it("applies a switched separator to the preview and the file", async () => {
  const { output } = await openExport();

  await pressButton(/One row per runner/, "radio");
  await pressButton("Comma (15,3)", "radio");
  await pressButton("Share CSV");

  expect(screen.getByText("20,0")).toBeOnTheScreen();
  expect(output.textFiles[0].text).toContain("Noah Cohen;6C;Present;20,0;");
});

it("warns that results are provisional while runners are out", async () => {
  await openExport({ data: createLiveLesson(TEST_NOW) });

  expect(screen.getByText(/grades may still change/)).toBeOnTheScreen();
});

it("links to To check while a run is in doubt", async () => {
  const data = createReferenceLesson();
  data.runs.push({ ...data.runs[2], id: createTestId(20_000) });

  await openExport({ data });

  expect(screen.getByRole("button", { name: /to check/i })).toBeOnTheScreen();
});

it("ignores a second press while a file is being prepared", async () => {
  const { fileSharing } = await openExport();
  fileSharing.sharePdf = jest.fn(() => new Promise(() => {}));

  await pressButton("Share PDF");
  await pressButton("Preparing PDF…");

  expect(fileSharing.sharePdf).toHaveBeenCalledTimes(1);
});

it("shows a failure until a retry succeeds", async () => {
  const { fileSharing } = await openExport();
  jest.spyOn(fileSharing, "sharePdf").mockRejectedValueOnce(new Error("ENOSPC"));

  await pressButton("Share PDF");
  expect(screen.getByText("The file could not be shared")).toBeOnTheScreen();

  await pressButton("Share PDF");
  expect(screen.queryByText("The file could not be shared")).toBeNull();
});

it("explains that sharing is unavailable, and writes no file", async () => {
  const { fileSharing, output } = await openExport();
  fileSharing.isAvailable = async () => false;

  await pressButton("Share PDF");

  expect(screen.getByText("Sharing is not available")).toBeOnTheScreen();
  expect(output.pdfs).toEqual([]);
});

it("opens its own help", async () => {
  await openExport();

  await pressButton("Help");

  expect(screen.getByText("Exporting results")).toBeOnTheScreen();
});
