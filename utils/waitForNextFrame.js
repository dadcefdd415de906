/** iOS cannot present a sheet or dialog in the frame in which a modal is removed. */
export function waitForNextFrame() {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}
