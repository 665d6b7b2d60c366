// The parts of the fake device that a person at the browser operates.

export const browserDialogs = {
  confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  alert: ({ title, message }) => window.alert(`${title}\n\n${message}`),
};

export const browserFiles = {
  async shareTextFile({ name, text, mimeType }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      input.addEventListener("cancel", () => resolve(null));
      input.addEventListener("change", () => {
        const [file] = input.files;
        resolve({ name: file.name, sizeBytes: file.size, readText: () => file.text() });
      });
      input.click();
    }),
};
