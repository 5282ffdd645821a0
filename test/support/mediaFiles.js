/** Returns the names of the files in the app's media directory. */
export function listMediaFiles({ services }) {
  return services.files.listDirectory("storage/data/media");
}
