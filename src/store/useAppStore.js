import { useContext } from "react";
import { useStore } from "zustand";

import { AppStoreContext } from "./AppStoreProvider";

export function useAppStore(selector) {
  return useStore(useContext(AppStoreContext), selector);
}

export const useServices = () => useAppStore((state) => state.services);
export const useDevice = () => useAppStore((state) => state.device);
export const useToday = () => useAppStore((state) => state.today);
