/** @typedef {typeof import('../device/phoneDevice').phoneDevice} Device */

let currentDevice;

/** @param {Device} device The adapters that the entry point hands in. */
export function setDevice(device) {
  currentDevice = device;
}

/** @returns {Device} */
export function getDevice() {
  return currentDevice;
}
