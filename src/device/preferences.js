import AsyncStorage from "@react-native-async-storage/async-storage";

export function get(key) {
  return AsyncStorage.getItem(key);
}

export function set(key, value) {
  return AsyncStorage.setItem(key, value);
}

export function clear() {
  return AsyncStorage.clear();
}
