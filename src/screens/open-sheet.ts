import { router, type Href } from 'expo-router';

/** Opens a sheet from Play, in place of any that is open. */
export function openSheet(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.push(href);
}
