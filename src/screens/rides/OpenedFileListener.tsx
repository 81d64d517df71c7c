export function OpenedFileListener(): null {
  return null;
}
