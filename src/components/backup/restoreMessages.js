export const PICK_BACKUP_FAILURE = {
  title: "Can’t restore this file",
  message: "The file couldn’t be opened. Try again.",
};
