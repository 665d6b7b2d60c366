import { createStore } from "zustand/vanilla";

import { toggleItem } from "../domain/collections";
import { getMonth } from "../domain/dates";
import { createMoment, getLocalDate } from "../domain/moments";

const DEFAULT_PREFERENCES = {
  appearance: "system",
  holidayOffer: "shown",
  earlierDaysOffer: "shown",
};

// A null `month` is the current one; `selectedDates` is null outside selection mode.
const DEFAULT_MONTH_VIEW = { month: null, selectedDates: null };

function readClock({ clock }) {
  const now = createMoment(clock.getNowMs(), clock.getUtcOffsetMinutes);
  return { now, today: getLocalDate(now) };
}

/** Covers everything but durations that can change through the passing of time alone. */
function getTimeSignature(overview) {
  return overview && [overview.day.date, overview.summary.attended, overview.openVisit?.id].join();
}

async function readPreferences({ preferences }) {
  const entries = Object.entries(DEFAULT_PREFERENCES).map(async ([key, defaultValue]) => [
    key,
    (await preferences.get(key).catch(() => null)) ?? defaultValue,
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

export function createAppStore({ services, device }) {
  function readData() {
    const settings = services.getSettings();
    return {
      ...readClock(device),
      settings,
      todayOverview: settings.onboarded ? services.getTodayOverview() : null,
      deviceStatus: services.getDeviceStatus(),
      firstWeekday: device.locale.getFirstWeekday(),
      uses24HourClock: device.locale.uses24HourClock(),
      // Its new identity makes every mounted useQuery read again.
      queries: { ...services },
    };
  }

  return createStore((set, get) => {
    function reloadData() {
      const data = readData();
      const wasWiped = get().settings.onboarded && !data.settings.onboarded;
      const isNewMonth = getMonth(data.today) !== getMonth(get().today);
      set({
        ...data,
        preferences: wasWiped ? DEFAULT_PREFERENCES : get().preferences,
        monthView: wasWiped || isNewMonth ? DEFAULT_MONTH_VIEW : get().monthView,
      });
    }

    function handleMinute() {
      const { todayOverview } = get();
      const signature = todayOverview && getTimeSignature(services.getTodayOverview());
      if (signature === getTimeSignature(todayOverview)) set(readClock(device));
      else reloadData();
    }

    async function refreshFromDevice() {
      services.handleForeground();
      set({ isReduceMotionEnabled: await device.system.isReduceMotionEnabled() });
    }

    return {
      services,
      device,
      ...readData(),
      preferences: null,
      isReduceMotionEnabled: false,
      monthView: DEFAULT_MONTH_VIEW,

      /** Follows the database, the clock and the app's state. Returns the function that stops. */
      startUpdates() {
        const unsubscribeFunctions = [
          services.subscribe(reloadData),
          device.clock.subscribe(handleMinute),
          device.system.subscribeToForeground(() => {
            reloadData();
            refreshFromDevice();
          }),
        ];
        refreshFromDevice();
        readPreferences(device).then((preferences) => set({ preferences }));
        return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      },

      setPreference(key, value) {
        set({ preferences: { ...get().preferences, [key]: value } });
        return device.preferences.set(key, value);
      },

      setMonthView: (changes) => set({ monthView: { ...get().monthView, ...changes } }),

      toggleSelectedDate(date) {
        get().setMonthView({ selectedDates: toggleItem(get().monthView.selectedDates, date) });
      },
    };
  });
}
