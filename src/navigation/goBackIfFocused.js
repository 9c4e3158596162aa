/** For the end of an asynchronous action, during which the driver may have left the screen. */
export function goBackIfFocused(navigation) {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
