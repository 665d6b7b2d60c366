import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const EXPORT_DIRECTORY_NAME = "exports";
// expo-document-picker copies each picked file into this cache directory.
const PICKER_DIRECTORY_NAME = "DocumentPicker";

export async function shareTextFile({ name, text, mimeType }) {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export async function pickFile() {
  // No type filter: document providers report inconsistent MIME types for .ics and .json files.
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  const [{ name, uri }] = assets;
  // The asset's own size is optional, so the size is read from the cached copy.
  const file = new File(uri);
  return { name, sizeBytes: file.size, readText: () => file.text() };
}

export async function deleteExportedFiles() {
  for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}
