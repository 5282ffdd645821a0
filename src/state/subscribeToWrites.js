/** Calls `reload` after each write. A screen that is covered by another waits until it is focused again. */
export function subscribeToWrites(db, navigation, reload) {
  let isStale = false;
  const unsubscribeFromDatabase = db.subscribe(() => {
    isStale = navigation !== undefined && !navigation.isFocused();
    if (!isStale) reload();
  });
  const unsubscribeFromFocus = navigation?.addListener("focus", () => {
    if (isStale) reload();
    isStale = false;
  });
  return () => {
    unsubscribeFromDatabase();
    unsubscribeFromFocus?.();
  };
}
