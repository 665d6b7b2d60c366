import { launchBrowser, openPreview } from "../../scripts/preview/browser";
import { buildPreview } from "../../scripts/preview/buildPreview";

const BUILD_TIMEOUT_MS = 600_000;

let browser;

beforeAll(async () => {
  buildPreview();
  browser = await launchBrowser();
}, BUILD_TIMEOUT_MS);

afterAll(() => browser?.close());

async function openWorkbench() {
  const page = await openPreview(browser, {
    deviceState: { now: "2027-03-01T09:00:00-05:00" },
    timezoneId: "America/New_York",
    viewport: { width: 1280, height: 900 },
  });
  return { page, phone: page.frameLocator("iframe") };
}

function clickButton(scope, name) {
  return scope.getByRole("button", { name }).click();
}

async function completeOnboarding(phone) {
  await clickButton(phone, "Continue");
  await clickButton(phone, "Map");
  await phone.getByLabel("Name").fill("Head office");
  await clickButton(phone, "Continue");
  await phone.getByText("Step 3 of 3").waitFor();
  await clickButton(phone, "Continue");
}

function readRingLabel(phone) {
  return phone.getByRole("img", { name: /to go in March/ }).getAttribute("aria-label");
}

test("a simulated arrival plus 60 minutes lowers the days to go by one", async () => {
  const { page, phone } = await openWorkbench();
  await completeOnboarding(phone);
  expect(await readRingLabel(phone)).toMatch(/^14 days to go/);

  await clickButton(page, "Arrive at Head office");
  await phone.getByText("In office at Head office").waitFor();
  await clickButton(page, "+60 minutes");
  await phone.getByText("since 09:00 (1h)").waitFor();

  expect(await readRingLabel(phone)).toMatch(/^13 days to go/);
});

test("the simulator keeps its data across a reload", async () => {
  const { page, phone } = await openWorkbench();
  await completeOnboarding(phone);
  await clickButton(phone, "Log today manually");

  await page.reload();

  expect(await readRingLabel(phone)).toMatch(/^13 days to go/);
});

test("correcting a day in an ended month changes History", async () => {
  const { page, phone } = await openWorkbench();
  await clickButton(page, "Load sample data");
  await phone.getByLabel("History tab").click();
  const februaryRow = phone.getByRole("button", { name: /^February 2027/ });
  const readAttendedCount = async () =>
    Number(/: (\d+) of/.exec(await februaryRow.getAttribute("aria-label"))[1]);
  const initialCount = await readAttendedCount();

  await februaryRow.click();
  await clickButton(phone, /^Saturday 6 February/);
  await phone.getByLabel("Count as office day: Yes").click();
  await clickButton(phone, "Close Saturday 6 February");
  await phone.getByLabel("History tab").click();

  expect(await readAttendedCount()).toBe(initialCount + 1);
});

test("a refused field below the fold scrolls into view", async () => {
  const { phone } = await openWorkbench();
  await completeOnboarding(phone);
  await phone.getByLabel("Settings tab").click();
  await clickButton(phone, /^Policy,/);
  await phone.getByLabel("Required day: Saturday").dispatchEvent("click");

  await clickButton(phone, "Save");

  // The observer waits for the scroll animation; if there is none, the test times out.
  const visibleText = await phone.getByRole("alert").evaluate(
    (element) =>
      new Promise((resolve) => {
        const handleChange = (entries) =>
          entries.at(-1).isIntersecting && resolve(element.textContent);
        new IntersectionObserver(handleChange, { threshold: 1 }).observe(element);
      }),
  );
  expect(visibleText).toMatch(/must be part of your workweek/);
});
