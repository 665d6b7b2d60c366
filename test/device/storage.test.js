import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import * as files from "../../src/device/files";
import * as preferences from "../../src/device/preferences";

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

describe("files", () => {
  const CSV_FILE = { name: "visits.csv", text: "Office\r\nZürich", mimeType: "text/csv" };

  function getSharedFile() {
    return new File(shareAsync.mock.lastCall[0]);
  }

  function mockPickedFile(text) {
    const file = new File(Paths.cache, "DocumentPicker", "copy.ics");
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: "holidays.ics", uri: file.uri }],
    });
    return file;
  }

  test("shares a file with the given name and MIME type", async () => {
    await files.shareTextFile(CSV_FILE);

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/visits\.csv$/), {
      mimeType: "text/csv",
    });
  });

  test("overwrites an earlier export with the same name", async () => {
    await files.shareTextFile({ ...CSV_FILE, text: "An earlier and longer export" });
    await files.shareTextFile(CSV_FILE);

    expect(await getSharedFile().text()).toBe(CSV_FILE.text);
  });

  test("rejects when another share request is in progress", async () => {
    shareAsync.mockRejectedValueOnce(new Error("Another share request is being processed now."));

    await expect(files.shareTextFile(CSV_FILE)).rejects.toThrow("Another share request");
  });

  test("returns null when the picker is cancelled", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  test("reports the size of a picked file whose provider gives none", async () => {
    mockPickedFile("BEGIN:VCALENDAR");

    expect(await files.pickFile()).toMatchObject({ name: "holidays.ics", sizeBytes: 15 });
  });

  test("reads a picked file's text", async () => {
    mockPickedFile("BEGIN:VCALENDAR");
    const pickedFile = await files.pickFile();

    expect(await pickedFile.readText()).toBe("BEGIN:VCALENDAR");
  });

  test("deletes shared files", async () => {
    await files.shareTextFile(CSV_FILE);
    await files.deleteExportedFiles();

    expect(getSharedFile().exists).toBe(false);
  });

  test("deletes the cached copies of picked files", async () => {
    const cachedCopy = mockPickedFile("BEGIN:VCALENDAR");
    await files.deleteExportedFiles();

    expect(cachedCopy.exists).toBe(false);
  });

  test("resolves deleteExportedFiles when there is nothing to delete", async () => {
    await files.deleteExportedFiles();

    await expect(files.deleteExportedFiles()).resolves.toBeUndefined();
  });
});

describe("preferences", () => {
  test("returns a stored value", async () => {
    await preferences.set("appearance", "dark");

    expect(await preferences.get("appearance")).toBe("dark");
  });

  test("returns null after clear", async () => {
    await preferences.set("appearance", "dark");
    await preferences.clear();

    expect(await preferences.get("appearance")).toBeNull();
  });
});
