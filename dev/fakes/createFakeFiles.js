/** `pickFile` returns the file given to `setPickedFile`, or null for a cancelled picker. */
export function createFakeFiles(state) {
  let pickedFile = null;
  return {
    async shareTextFile(file) {
      state.sharedFiles.push(file);
    },
    pickFile: async () => pickedFile,
    async deleteExportedFiles() {
      state.sharedFiles = [];
    },

    setPickedFile({ name, text, sizeBytes = text.length }) {
      pickedFile = { name, sizeBytes, readText: async () => text };
    },
  };
}
