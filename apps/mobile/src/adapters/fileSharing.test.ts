import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { isAvailableAsync, shareAsync } from "expo-sharing";

import { createFileSharing } from "./fileSharing";

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const CSV_FILE = { fileName: "élèves.csv", mimeType: "text/csv", text: "Name\r\nZoé" };
const HTML_DOCUMENT = { fileName: "results.pdf", html: "<p>Results</p>" };

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);
const getPrintedFile = () => new File(Paths.cache, "random-name.pdf");

beforeEach(() => {
  jest.resetAllMocks();
  printToFileAsync.mockImplementation(async () => {
    getPrintedFile().write("%PDF");
    return { uri: getPrintedFile().uri };
  });
});

describe("shareTextFile", () => {
  it("shares a file in the cache directory that holds the text", async () => {
    await createFileSharing().shareTextFile(CSV_FILE);

    expect(decodeURI(getSharedFile().uri)).toBe(`${Paths.cache.uri}exports/élèves.csv`);
    expect(await getSharedFile().text()).toBe("Name\r\nZoé");
    expect(shareAsync.mock.lastCall[1].mimeType).toBe("text/csv");
  });

  it("replaces an earlier export of the same name", async () => {
    await createFileSharing().shareTextFile(CSV_FILE);
    await createFileSharing().shareTextFile({ ...CSV_FILE, text: "Name" });

    expect(await getSharedFile().text()).toBe("Name");
  });
});

describe("sharePdf", () => {
  it("prints on A4 with margins, whatever the system's font scale", async () => {
    await createFileSharing().sharePdf(HTML_DOCUMENT);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: "<p>Results</p>",
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
      textZoom: 100,
    });
  });

  it("moves the printed file to fileName before sharing it", async () => {
    await createFileSharing().sharePdf(HTML_DOCUMENT);

    expect(getSharedFile().name).toBe("results.pdf");
    expect(await getSharedFile().text()).toBe("%PDF");
    expect(getPrintedFile().exists).toBe(false);
  });

  it("removes earlier exports", async () => {
    await createFileSharing().shareTextFile(CSV_FILE);
    await createFileSharing().sharePdf(HTML_DOCUMENT);

    const fileNames = new Directory(Paths.cache, "exports").list().map((file) => file.name);
    expect(fileNames).toEqual(["results.pdf"]);
  });

  it("rejects without opening the share sheet when printing fails", async () => {
    printToFileAsync.mockRejectedValue(new Error("PdfWriteException"));

    await expect(createFileSharing().sharePdf(HTML_DOCUMENT)).rejects.toThrow("PdfWriteException");
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

it("reports that sharing is unavailable when expo-sharing does", async () => {
  isAvailableAsync.mockResolvedValue(false);

  expect(await createFileSharing().isAvailable()).toBe(false);
});
