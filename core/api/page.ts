/** `next` is the `after` parameter of the following page, or null on the last. */
export interface Page<Item> {
  items: Item[];
  next: string | null;
}
