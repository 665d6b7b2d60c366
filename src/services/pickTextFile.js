import { ValidationError } from "../domain/ValidationError";

const BYTES_PER_MB = 1024 * 1024;

/** Returns `{ name, text }`, or null if the picker was cancelled. A larger file is not read. */
export async function pickTextFile({ device }, { description, maxSizeMb }) {
  const file = await device.files.pickFile();
  if (!file) return null;
  if (file.sizeBytes > maxSizeMb * BYTES_PER_MB) {
    throw new ValidationError(
      "file",
      `This file is too large. A ${description} can be at most ${maxSizeMb} MB.`,
    );
  }
  try {
    return { name: file.name, text: await file.readText() };
  } catch {
    throw new ValidationError(
      "file",
      `This file can’t be read as text, so it isn’t a ${description}.`,
    );
  }
}
