/**
 * Names each sheet's dialog after its heading. react-native-actions-sheet passes no label to its
 * Modal, which only a browser exposes as a dialog. Remove this once it accepts one.
 */
export function installDialogNames(): void {
  const observer = new MutationObserver(() => {
    for (const dialog of document.querySelectorAll('[role="dialog"]:not([aria-label])')) {
      dialog.ariaLabel = dialog.querySelector('[role="heading"]')?.textContent ?? null;
    }
  });
  // The role and the heading each appear some time after the modal has mounted.
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['role'] });
}
