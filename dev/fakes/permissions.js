/** The system asks only while a permission is undetermined; `state.answers` holds the reply. */
export function requestPermission(state, name) {
  if (state.permissions[name] === "undetermined") {
    state.permissions[name] = state.answers[name];
    state.permissionRequests.push(name);
  }
  return state.permissions[name];
}

export function assertPermission(state, name) {
  if (state.permissions[name] !== "granted") {
    throw new Error(`Permission "${name}" is ${state.permissions[name]}; expected granted`);
  }
}
