/** Mounts the work that belongs to no screen. */
export function BackgroundTasks() {
  return null;
}
