export function pickBackupText({ services, device }, text, sizeBytes) {
  device.files.setPickedFile({ name: "backup.json", text, sizeBytes });
  return services.pickBackup();
}

export async function restoreBackupText(app, text) {
  await app.services.restoreBackup((await pickBackupText(app, text)).records);
  await app.services.waitForSync();
}

export async function exportBackupText({ services, device }) {
  await services.exportBackup();
  return device.state.sharedFiles.at(-1).text;
}
